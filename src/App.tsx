import '../global.css';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorScreen } from '@/components/app/ErrorScreen';
import { StoresProvider } from '@/components/app/StoresProvider';
import { NoteAutosave } from '@/components/notes/NoteAutosave';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { ToastProvider } from '@/components/overlay/ToastProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorScreen title="Something went wrong" onRetry={resetErrorBoundary} />;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresProvider>
            <NoteAutosave />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ToastProvider>
                <OverlayProvider>
                  <RootNavigator />
                </OverlayProvider>
              </ToastProvider>
            </ErrorBoundary>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

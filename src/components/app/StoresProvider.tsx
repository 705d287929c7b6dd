import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { StoresContext, useStores } from '@/hooks/useStores';
import { useServices } from '@/services/ServicesContext';
import { loadAppStores } from '@/store/loadAppStores';
import { AppTheme } from './AppTheme';
import { ErrorScreen } from './ErrorScreen';

/** Renders its children, in the user's theme, once every store has loaded. */
export function StoresProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const {
    value: stores,
    error,
    retry,
  } = useAsyncValue(useCallback(() => loadAppStores(services), [services]));

  if (!stores) {
    return (
      <AppTheme appearance="system">
        {error ? (
          <ErrorScreen title="Platen could not open your saved data" onRetry={retry} />
        ) : (
          <View className="flex-1 bg-background" />
        )}
      </AppTheme>
    );
  }
  return (
    <StoresContext value={stores}>
      <StoredTheme>{children}</StoredTheme>
    </StoresContext>
  );
}

function StoredTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStore(useStores().settings, state => state.settings.appearance);
  return <AppTheme appearance={appearance}>{children}</AppTheme>;
}

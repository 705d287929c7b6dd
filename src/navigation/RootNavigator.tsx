import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import { NotesScreen } from '@/screens/NotesScreen';
import { PagesScreen } from '@/screens/PagesScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PrinterHelpScreen } from '@/screens/PrinterHelpScreen';
import { PrintPreviewScreen } from '@/screens/PrintPreviewScreen';
import { ScanDocumentScreen } from '@/screens/ScanDocumentScreen';
import { ScanEditScreen } from '@/screens/ScanEditScreen';
import { ScannerScreen } from '@/screens/ScannerScreen';
import { ScanReviewScreen } from '@/screens/ScanReviewScreen';
import { ScansScreen } from '@/screens/ScansScreen';
import { SheetZoomScreen } from '@/screens/SheetZoomScreen';
import { useTheme } from '@/theme/ThemeScope';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent: primary, foreground: text, background, card, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, text, background, card, border },
    };
  }, [scheme, colors]);
}

/** Every screen is pushed. iOS would draw a natively presented modal above the app's overlays. */
export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: 'Platen' }} />
        <Stack.Screen name="PrintPreview" component={PrintPreviewScreen} />
        <Stack.Screen name="Pages" component={PagesScreen} />
        <Stack.Screen
          name="SheetZoom"
          component={SheetZoomScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="PrinterHelp" component={PrinterHelpScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} options={{ title: 'Note' }} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        {/* The back swipe would take the drags of the quad's left handles. */}
        <Stack.Screen
          name="ScanEdit"
          component={ScanEditScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
        <Stack.Screen name="Scans" component={ScansScreen} />
        <Stack.Screen name="ScanDocument" component={ScanDocumentScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

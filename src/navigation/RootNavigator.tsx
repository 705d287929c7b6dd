import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import { NotesScreen } from '@/screens/NotesScreen';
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
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} options={{ title: 'Note' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

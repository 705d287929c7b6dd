import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type ColorScheme, type ThemeColors } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

/** Tailwind adds the alpha, so each variable holds bare channels: "#2554e0" becomes "37 84 224". */
function createColorVariables(colors: ThemeColors): Record<string, string> {
  const toChannels = (hex: string): string =>
    [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16)).join(' ');
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hex]) => [`--color-${name}`, toChannels(hex)]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and sets the colours of every class and `useTheme` call below it. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

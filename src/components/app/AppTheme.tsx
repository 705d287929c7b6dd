import { colorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '@/store/settingsStore';
import { ThemeScope } from '@/theme/ThemeScope';

interface AppThemeProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function AppTheme({ appearance, children }: AppThemeProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Makes the system's own views, such as the pickers and the print dialog, follow the setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeScope } from '@/theme/ThemeScope';
import { DarkOverlayScope } from '../overlay/OverlayProvider';
import { Screen } from './Screen';

/** A `Screen` that is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <DarkOverlayScope>
        <Screen>{children}</Screen>
      </DarkOverlayScope>
    </ThemeScope>
  );
}

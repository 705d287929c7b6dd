import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/theme/ThemeScope';
import { AppText } from './AppText';

export function LoadingView({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={label}
      aria-busy
      className="grow items-center justify-center gap-3 p-6"
    >
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText tone="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useStraightenDefault } from '@/hooks/scans/useStraightenDefault';
import { useTheme } from '@/theme/ThemeScope';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** The remembered Straighten switch, for pages that are cropped together. */
export function StraightenRow(): ReactElement {
  const { colors } = useTheme();
  const { isStraightened, rememberChoice } = useStraightenDefault('document');
  return (
    <Card className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <AppText className="font-semibold">Straighten</AppText>
        <AppText variant="footnote" tone="muted">
          Flattens tilted pages
        </AppText>
      </View>
      <Switch
        aria-label="Straighten"
        value={isStraightened}
        onValueChange={rememberChoice}
        trackColor={{ false: colors.segment, true: colors['accent-fill'] }}
        thumbColor={colors.white}
      />
    </Card>
  );
}

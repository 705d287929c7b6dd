import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useStraightenDefault } from '@/hooks/scans/useStraightenDefault';
import { useTheme } from '@/theme/ThemeScope';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { HapticTouchable } from '../common/HapticTouchable';

/** The remembered Straighten switch, for pages that are cropped together. */
export function StraightenRow(): ReactElement {
  const { colors } = useTheme();
  const { isStraightened, rememberChoice } = useStraightenDefault('document');
  return (
    <HapticTouchable
      role="switch"
      aria-label="Straighten"
      aria-checked={isStraightened}
      onPress={() => rememberChoice(!isStraightened)}
      className={`flex-row items-center gap-3 px-4 py-2.5 ${CARD_CLASSES}`}
    >
      <View className="flex-1">
        <AppText className="font-semibold">Straighten</AppText>
        <AppText variant="footnote" tone="muted">
          Flattens tilted pages
        </AppText>
      </View>
      {/* The whole row is the touch target, because a switch is under 44 points tall. */}
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isStraightened}
          trackColor={{ false: colors.segment, true: colors['accent-fill'] }}
          thumbColor={colors.white}
        />
      </View>
    </HapticTouchable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { HapticTouchable } from './HapticTouchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a row of exclusive choices. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const colorClasses = isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-card';
  return (
    <HapticTouchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View className={`min-w-11 items-center rounded-full border px-3.5 py-2 ${colorClasses}`}>
        <AppText variant="footnote" tone={isSelected ? 'accent' : 'muted'} className="font-medium">
          {label}
        </AppText>
      </View>
    </HapticTouchable>
  );
}

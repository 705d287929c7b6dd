import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SHADOWS } from '@/theme/tokens';
import { AppText } from './AppText';
import { HapticTouchable } from './HapticTouchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row px-0.5 ${hasLargeText ? 'flex-wrap' : ''}`}
    >
      {/* The track is shorter than the segments, which keep a 44-point touch target. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-control bg-control" />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <HapticTouchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 min-w-11 shrink grow py-[5px]"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1.5 ${isSelected ? 'bg-segment' : 'bg-transparent'}`}
              style={isSelected ? SHADOWS.segment : undefined}
            >
              <AppText
                variant="footnote"
                tone={isSelected ? 'foreground' : 'muted'}
                className={`text-center ${isSelected ? 'font-semibold' : 'font-medium'}`}
              >
                {segment.label}
              </AppText>
            </View>
          </HapticTouchable>
        );
      })}
    </View>
  );
}

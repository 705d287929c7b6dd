import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { Touchable } from './Touchable';

type HapticTouchableProps = PressableProps & { onPress: () => void };

/** A `Touchable` that changes a selection, with the matching haptic effect. */
export function HapticTouchable({ onPress, ...props }: HapticTouchableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Touchable
      {...props}
      onPress={() => {
        haptics.playEffect('selection');
        onPress();
      }}
    />
  );
}

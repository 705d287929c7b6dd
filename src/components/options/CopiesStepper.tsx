import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COPIES } from '@/printing/printOptions';
import { SHADOWS } from '@/theme/tokens';
import { HapticTouchable } from '../common/HapticTouchable';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';

interface CopiesStepperProps {
  copies: number;
  onChange: (copies: number) => void;
}

export function CopiesStepper({ copies, onChange }: CopiesStepperProps): ReactElement {
  // The field can be empty while the user types. It then stands for one copy.
  const [isEmpty, setIsEmpty] = useState(false);

  function changeText(text: string): void {
    const typedCopies = Number(text.replace(/\D/g, ''));
    setIsEmpty(typedCopies === 0);
    onChange(Math.max(1, typedCopies));
  }

  function renderStepButton(step: 1 | -1): ReactElement {
    return (
      <HapticTouchable
        aria-label={step > 0 ? 'More copies' : 'Fewer copies'}
        disabled={copies + step < 1 || copies + step > MAX_COPIES}
        onPress={() => {
          setIsEmpty(false);
          onChange(copies + step);
        }}
        className="min-h-11 flex-1 items-center justify-center"
      >
        <Icon icon={step > 0 ? Plus : Minus} size={18} />
      </HapticTouchable>
    );
  }

  return (
    <View className="flex-row">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-control bg-control" />
      {renderStepButton(-1)}
      <View className="flex-1">
        <View
          className="absolute inset-x-0 inset-y-[5px] rounded-lg bg-segment"
          style={SHADOWS.segment}
        />
        <TextField
          aria-label="Copies"
          value={isEmpty ? '' : String(copies)}
          onChangeText={changeText}
          onBlur={() => setIsEmpty(false)}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={String(MAX_COPIES).length}
          selectTextOnFocus
          className="relative min-h-11 w-full p-0 text-center text-body font-semibold"
        />
      </View>
      {renderStepButton(1)}
    </View>
  );
}

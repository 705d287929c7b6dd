import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, isDisabled = false }: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center px-2"
    >
      <AppText tone="accent" className="font-semibold">
        {label}
      </AppText>
    </Touchable>
  );
}

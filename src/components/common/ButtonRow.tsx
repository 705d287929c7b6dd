import type { ReactElement } from 'react';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { Button, type ButtonProps } from './Button';
import { CompactTextView } from './CompactTextView';

interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A main action, and another of equal width before it. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <CompactTextView className="flex-row gap-3">
      {secondary && (
        <Button
          {...secondary}
          // In a narrow row the icon would make the label wrap.
          icon={isNarrow ? undefined : secondary.icon}
          variant="secondary"
          className="flex-1"
        />
      )}
      <Button {...primary} className="flex-1" />
    </CompactTextView>
  );
}

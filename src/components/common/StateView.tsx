import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface StateViewProps extends StateMessageProps {
  /** The view shares the screen with controls, and so has no room for the icon in a compact window. */
  isInPane?: boolean;
}

/** Centres a `StateMessage` in the space that is left, and scrolls if it does not fit. */
export function StateView({ isInPane = false, icon, ...content }: StateViewProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <ScrollView
      className="flex-1"
      // On a full screen, the bottom padding clears a floating button.
      contentContainerClassName={`grow justify-center px-6 pt-4 ${isInPane ? 'pb-4' : 'pb-24'}`}
      keyboardShouldPersistTaps="handled"
    >
      <StateMessage icon={isInPane && isCompact ? undefined : icon} {...content} />
    </ScrollView>
  );
}

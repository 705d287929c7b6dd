import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** Centres a `StateMessage` in the space that is left, and scrolls if it does not fit. */
export function StateView(props: StateMessageProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow justify-center px-8 pb-16 pt-6"
      keyboardShouldPersistTaps="handled"
    >
      <StateMessage {...props} />
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <AppText role="heading" variant="display">
        Platen
      </AppText>
    </Screen>
  );
}

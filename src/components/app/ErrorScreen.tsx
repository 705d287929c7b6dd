import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StateView } from '../common/StateView';

interface ErrorScreenProps {
  title: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        tone="error"
        title={title}
        message="Your saved notes, scans and history have not been changed."
      >
        <Button label="Try again" onPress={onRetry} />
      </StateView>
    </Screen>
  );
}

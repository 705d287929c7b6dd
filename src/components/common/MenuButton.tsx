import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** Names the card for screen readers. */
  label: string;
  onPress: () => void;
}

/** Opens the actions of one card. */
export function MenuButton({ label, onPress }: MenuButtonProps): ReactElement {
  return <IconButton icon={Ellipsis} tone="muted" size={20} label={label} onPress={onPress} />;
}

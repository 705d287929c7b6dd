import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

const VARIANTS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export function BackButton({
  variant = 'back',
}: {
  variant?: keyof typeof VARIANTS;
}): ReactElement {
  const navigation = useNavigation();
  return <IconButton {...VARIANTS[variant]} onPress={() => navigation.goBack()} />;
}

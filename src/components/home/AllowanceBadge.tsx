import Crown from 'lucide-react-native/icons/crown';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { formatCount } from '@/core/text';
import { useAllowance } from '@/hooks/useAllowance';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PillButton } from '../common/PillButton';

export function AllowanceBadge(): ReactElement {
  const navigation = useAppNavigation();
  const { isPremium, remainingCount } = useAllowance();
  return isPremium ? (
    <PillButton
      icon={Crown}
      tone="yellow"
      label="Premium"
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
    />
  ) : (
    <PillButton
      icon={Printer}
      label={
        remainingCount === 0
          ? 'No free prints left'
          : `${formatCount(remainingCount, 'free print')} left`
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

import Crown from 'lucide-react-native/icons/crown';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Entitlement } from '@/billing/entitlement';
import { formatDate } from '@/core/dates';
import { formatCount } from '@/core/text';
import { useAllowance } from '@/hooks/useAllowance';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { useStores } from '@/hooks/useStores';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Clock } from '@/services/Clock';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { PillButton } from '../common/PillButton';
import { PLAN_LABELS } from '../paywall/planLabels';

function describeSubscription(clock: Clock, { plan, expiresAt }: Entitlement): string {
  const planName = plan === 'none' ? 'Unlimited prints' : PLAN_LABELS[plan].name;
  return expiresAt ? `${planName} · until ${formatDate(clock, expiresAt)}` : planName;
}

export function SubscriptionCard(): ReactElement {
  const { billing, clock } = useServices();
  const navigation = useAppNavigation();
  const { runAction } = useDialogs();
  const { isPremium, remainingCount } = useAllowance();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const entitlement = useStore(useStores().entitlement, state => state.entitlement);
  return (
    <Card className="flex-row flex-wrap items-center gap-x-3 p-3.5">
      {!isNarrow && !hasLargeText && (
        <IconBadge icon={isPremium ? Crown : Printer} tone={isPremium ? 'yellow' : 'accent'} />
      )}
      <View className={`grow ${hasLargeText ? 'basis-full pb-2' : 'basis-24'}`}>
        <AppText variant="headline">{isPremium ? 'Premium' : 'Free plan'}</AppText>
        <AppText variant="footnote" tone="muted">
          {isPremium && entitlement
            ? describeSubscription(clock, entitlement)
            : `${remainingCount === 0 ? 'No prints' : formatCount(remainingCount, 'print')} left today`}
        </AppText>
      </View>
      {isPremium ? (
        <PillButton
          label="Manage"
          onPress={() => runAction('Store unavailable', () => billing.openManage())}
        />
      ) : (
        <PillButton label="Go Premium" onPress={() => navigation.navigate('Paywall')} />
      )}
    </Card>
  );
}

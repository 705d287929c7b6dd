import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { BackButton } from '@/components/common/BackButton';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { TextButton } from '@/components/common/TextButton';
import { useShowToast } from '@/components/overlay/ToastProvider';
import { PaywallPitch } from '@/components/paywall/PaywallPitch';
import { PlanOption } from '@/components/paywall/PlanOption';
import { PurchaseBar } from '@/components/paywall/PurchaseBar';
import { useAllowance } from '@/hooks/useAllowance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePaywall } from '@/hooks/usePaywall';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ScreenProps } from '@/navigation/routes';
import type { PlanId } from '@/services/BillingService';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const paywall = usePaywall();
  const { plans, pendingRequest, plansProblem, requestProblem, restorePurchases } = paywall;
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const allowance = useAllowance();
  const { isShort, isCompact, isTablet, hasLargeText } = useWindowLayout();
  const showToast = useShowToast();
  const shouldClose = useIsFocused() && allowance.isPremium;

  useEffect(() => {
    if (!shouldClose) return;
    showToast({ message: 'Premium is on', isSuccess: true });
    navigation.goBack();
  }, [shouldClose, navigation, showToast]);

  const orderedPlans = PLAN_ORDER.flatMap(id => plans?.find(plan => plan.id === id) ?? []);
  const selectedPlan = orderedPlans.find(plan => plan.id === selectedPlanId) ?? orderedPlans.at(0);
  const isWaiting = pendingRequest !== undefined;
  // The plans come first when large text or a message leaves too little room for both.
  const hasArtwork = isTablet || !(hasLargeText || (isCompact && (plansProblem ?? requestProblem)));
  useAnnouncement(plansProblem?.message);

  return (
    <Screen>
      <ScreenHeader
        left={<BackButton variant="close" />}
        right={<TextButton label="Restore" isDisabled={isWaiting} onPress={restorePurchases} />}
      />
      <ScrollView
        className="flex-1"
        contentContainerClassName={`w-full max-w-readable grow justify-center gap-6 self-center px-4 ${isShort ? 'flex-row items-center' : ''}`}
      >
        <View className={isShort ? 'flex-1' : ''}>
          <PaywallPitch allowance={allowance} hasArtwork={hasArtwork} />
        </View>
        <View
          role="radiogroup"
          aria-label="Plans"
          className={`min-h-40 gap-3 ${isShort ? 'flex-1' : ''}`}
        >
          {pendingRequest === 'plans' && <LoadingView label="Loading prices…" />}
          {plansProblem && (
            <Card className="p-5">
              <StateMessage
                icon={CloudOff}
                title={plansProblem.message}
                message="Prices could not be loaded. Your free prints still work."
              />
            </Card>
          )}
          {orderedPlans.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              isDisabled={isWaiting}
              onSelect={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </View>
      </ScrollView>
      <PurchaseBar paywall={paywall} plan={selectedPlan} />
    </Screen>
  );
}

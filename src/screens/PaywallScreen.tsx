import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { TextButton } from '@/components/common/TextButton';
import { useShowToast } from '@/components/overlay/ToastProvider';
import { PaywallPitch } from '@/components/paywall/PaywallPitch';
import { PLAN_LABELS } from '@/components/paywall/planLabels';
import { PlanOption } from '@/components/paywall/PlanOption';
import { useAllowance } from '@/hooks/useAllowance';
import { usePaywall } from '@/hooks/usePaywall';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ScreenProps } from '@/navigation/routes';
import type { PlanId } from '@/services/BillingService';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { plans, pendingRequest, plansProblem, requestProblem, purchasePlan, restorePurchases } =
    usePaywall();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const allowance = useAllowance();
  const { isShort } = useWindowLayout();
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

  return (
    <Screen>
      <ScreenHeader
        left={<BackButton variant="close" />}
        right={<TextButton label="Restore" isDisabled={isWaiting} onPress={restorePurchases} />}
      />
      <ScrollView
        className="flex-1"
        contentContainerClassName={`w-full gap-6 self-center px-4 ${isShort ? 'flex-row items-center' : 'max-w-readable'}`}
      >
        <View className={isShort ? 'flex-1' : ''}>
          <PaywallPitch allowance={allowance} />
        </View>
        <View role="radiogroup" aria-label="Plans" className={`gap-3 ${isShort ? 'flex-1' : ''}`}>
          {pendingRequest === 'plans' && <LoadingView label="Loading prices…" />}
          {plansProblem && (
            <Card className="p-5">
              <StateMessage
                icon={CloudOff}
                title={plansProblem.message}
                message="Prices could not be loaded. Your free prints still work."
              >
                <Button label="Try again" variant="secondary" onPress={plansProblem.retry} />
              </StateMessage>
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
      <BottomBar>
        {requestProblem && (
          <Notice
            tone="error"
            message={requestProblem.message}
            action={
              requestProblem.retry && (
                <TextButton
                  label="Try again"
                  isDisabled={isWaiting}
                  onPress={requestProblem.retry}
                />
              )
            }
          />
        )}
        <Button
          label={pendingRequest === 'restore' ? 'Restoring…' : 'Subscribe'}
          isBusy={pendingRequest === 'purchase' || pendingRequest === 'restore'}
          isDisabled={!selectedPlan}
          onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
        />
        {selectedPlan && (
          <AppText variant="footnote" tone="muted" className="text-center">
            {`${selectedPlan.price} ${PLAN_LABELS[selectedPlan.id].period}. Renews until you cancel in the store.`}
          </AppText>
        )}
      </BottomBar>
    </Screen>
  );
}

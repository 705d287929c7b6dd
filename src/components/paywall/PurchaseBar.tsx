import type { ReactElement } from 'react';
import type { Paywall } from '@/hooks/usePaywall';
import type { Plan } from '@/services/BillingService';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { PLAN_LABELS } from './planLabels';

interface PurchaseBarProps {
  paywall: Paywall;
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
}

/** Subscribe with its terms, or Try again when there is no plan to subscribe to. */
export function PurchaseBar({ paywall, plan }: PurchaseBarProps): ReactElement {
  const { pendingRequest, plansProblem, requestProblem, purchasePlan } = paywall;
  const retryButton = requestProblem?.retry && (
    <TextButton
      label="Try again"
      isDisabled={pendingRequest !== undefined}
      onPress={requestProblem.retry}
    />
  );
  return (
    <BottomBar>
      {requestProblem && (
        <Notice tone="error" message={requestProblem.message} action={retryButton} />
      )}
      {plansProblem && !pendingRequest ? (
        <Button label="Try again" onPress={plansProblem.retry} />
      ) : (
        <Button
          label={pendingRequest === 'restore' ? 'Restoring…' : 'Subscribe'}
          isBusy={pendingRequest === 'purchase' || pendingRequest === 'restore'}
          isDisabled={!plan}
          onPress={() => plan && purchasePlan(plan.id)}
        />
      )}
      {plan && (
        <AppText variant="footnote" tone="muted" className="text-center">
          {`${plan.price} ${PLAN_LABELS[plan.id].period}. Renews until you cancel in the store.`}
        </AppText>
      )}
    </BottomBar>
  );
}

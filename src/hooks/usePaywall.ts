import { useCallback, useState } from 'react';
import { TimeoutError, withTimeout } from '@/core/timeout';
import type { Plan, PlanId } from '@/services/BillingService';
import { useServices } from '@/services/ServicesContext';
import { useAsyncValue } from './useAsyncValue';
import { useStores } from './useStores';

const STORE_TIMEOUT_MS = 15_000;

interface PaywallProblem {
  message: string;
  retry?: () => void;
}

export interface Paywall {
  plans: Plan[] | undefined;
  pendingRequest: 'plans' | 'purchase' | 'restore' | undefined;
  /** Why there are no plans to show. */
  plansProblem: Required<PaywallProblem> | undefined;
  /** Why the last purchase or restore did not give Premium. */
  requestProblem: PaywallProblem | undefined;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

function describeStoreError(error: unknown): string {
  return error instanceof TimeoutError ? 'The store is taking too long' : 'Store unavailable';
}

/** A success reaches the screen through the entitlement store, also after the timeout. */
export function usePaywall(): Paywall {
  const { billing } = useServices();
  const entitlementActions = useStores().entitlement.getState();
  const plans = useAsyncValue(
    useCallback(() => withTimeout(billing.getPlans(), STORE_TIMEOUT_MS), [billing]),
  );
  const [pendingRequest, setPendingRequest] = useState<'purchase' | 'restore'>();
  const [requestProblem, setRequestProblem] = useState<PaywallProblem>();

  /** `request` resolves the message to show, if there is one. */
  function sendRequest(
    name: 'purchase' | 'restore',
    request: () => Promise<string | undefined>,
  ): void {
    setPendingRequest(name);
    setRequestProblem(undefined);
    withTimeout(request(), STORE_TIMEOUT_MS)
      .then(message => setRequestProblem(message ? { message } : undefined))
      .catch((error: unknown) =>
        setRequestProblem({
          message: describeStoreError(error),
          retry: () => sendRequest(name, request),
        }),
      )
      .finally(() => setPendingRequest(undefined));
  }

  return {
    plans: plans.value,
    pendingRequest: plans.isLoading ? 'plans' : pendingRequest,
    plansProblem: plans.error
      ? { message: describeStoreError(plans.error), retry: plans.retry }
      : undefined,
    requestProblem,
    purchasePlan: planId =>
      sendRequest('purchase', async () => {
        const result = await entitlementActions.purchasePlan(planId);
        return result.status === 'declined' ? result.message : undefined;
      }),
    restorePurchases: () =>
      sendRequest('restore', async () =>
        (await entitlementActions.restorePurchases()) ? undefined : 'No subscription to restore',
      ),
  };
}

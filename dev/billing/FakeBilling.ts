import type {
  BillingService,
  Plan,
  PlanId,
  PurchaseResult,
  StoreEntitlement,
} from '@/services/BillingService';
import type { Clock } from '@/services/Clock';

export const BILLING_OUTCOMES = [
  'success',
  'cancel',
  'declined',
  'offline',
  'slow',
  'unresponsive',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface Subscription {
  plan: PlanId;
  /** ISO 8601. */
  expiresAt: string;
}

export interface FakeBillingState {
  outcome: BillingOutcome;
  /** What the store account owns; null before the first purchase. */
  subscription: Subscription | null;
}

/** Longer than the app's 15 s timeout. */
export const SLOW_RESPONSE_MS = 20_000;
export const DECLINED_MESSAGE = 'Your payment method was declined.';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATIONS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const PLANS: Plan[] = [
  { id: 'monthly', price: '£3.99' },
  { id: 'yearly', price: '£19.99' },
];

/**
 * A store with a scripted outcome. `offline` fails every call, `unresponsive` answers none, and `slow`
 * delays purchase and restore.
 */
export class FakeBilling implements BillingService {
  state: FakeBillingState = { outcome: 'success', subscription: null };
  openManageCount = 0;

  constructor(
    private readonly clock: Pick<Clock, 'getTime'> = { getTime: () => new Date() },
    private readonly onStateChange?: (state: FakeBillingState) => void,
  ) {}

  setOutcome(outcome: BillingOutcome): void {
    this.updateState({ outcome });
  }

  /** Gives the store account a subscription that ends at `expiresAt`, or none if undefined. */
  setExpiry(expiresAt: Date | string | undefined, plan = this.state.subscription?.plan): void {
    this.updateState({
      subscription: expiresAt
        ? { plan: plan ?? 'monthly', expiresAt: new Date(expiresAt).toISOString() }
        : null,
    });
  }

  async getPlans(): Promise<Plan[]> {
    await this.connect();
    return PLANS;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const { outcome } = this.state;
    await this.connectForTransaction();
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'declined') return { status: 'declined', message: DECLINED_MESSAGE };
    this.setExpiry(new Date(this.clock.getTime().getTime() + PLAN_DURATIONS_MS[planId]), planId);
    return { status: 'purchased', entitlement: this.readEntitlement() };
  }

  async restore(): Promise<StoreEntitlement> {
    await this.connectForTransaction();
    return this.readEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connect();
    return this.readEntitlement();
  }

  async openManage(): Promise<void> {
    await this.connect();
    this.openManageCount += 1;
  }

  private connect(): Promise<void> {
    if (this.state.outcome === 'unresponsive') return new Promise(() => undefined);
    return this.state.outcome === 'offline'
      ? Promise.reject(new Error('The store is unreachable.'))
      : Promise.resolve();
  }

  private connectForTransaction(): Promise<void> {
    return this.state.outcome === 'slow'
      ? new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS))
      : this.connect();
  }

  private readEntitlement(): StoreEntitlement {
    const { subscription } = this.state;
    return subscription && new Date(subscription.expiresAt) > this.clock.getTime()
      ? { premium: true, ...subscription }
      : { premium: false, plan: 'none' };
  }

  private updateState(change: Partial<FakeBillingState>): void {
    this.state = { ...this.state, ...change };
    this.onStateChange?.(this.state);
  }
}

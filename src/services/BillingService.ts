export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, such as "£3.99". */
  price: string;
}

export interface StoreEntitlement {
  premium: boolean;
  plan: PlanId | 'none';
  /** ISO 8601. */
  expiresAt?: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'declined'; message: string };

/** Every call rejects when the store is unreachable. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's subscription page. */
  openManage(): Promise<void>;
}

import type { BillingService } from '@/services/BillingService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('No store is connected to BillingService.'));
}

/**
 * The release build's billing: every user has the free allowance, and the Paywall says that the
 * store is unavailable. Replace this file to sell subscriptions; see docs/release.md.
 */
export const billing: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManage: rejectAsUnavailable,
};

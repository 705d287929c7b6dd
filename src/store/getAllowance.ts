import { countUsedPrints, type Allowance } from '@/billing/allowance';
import { isPremiumActive } from '@/billing/entitlement';
import { getLocalDate } from '@/core/dates';
import type { Clock } from '@/services/Clock';
import type { AppStores } from './createAppStores';

export function getAllowance(stores: AppStores, clock: Clock): Allowance {
  const { jobs, allowanceLedger } = stores.history.getState();
  const dailyLimit = stores.settings.getState().settings.freeDailyLimit;
  const usedCount = countUsedPrints(jobs, allowanceLedger, getLocalDate(clock));
  return {
    isPremium: isPremiumActive(stores.entitlement.getState().entitlement, clock.getTime()),
    dailyLimit,
    remainingCount: Math.max(0, dailyLimit - usedCount),
  };
}

import type { PlanId } from '@/services/BillingService';

export const PLAN_LABELS: Record<PlanId, { name: string; billing: string; period: string }> = {
  yearly: { name: 'Yearly', billing: 'Billed once a year', period: 'a year' },
  monthly: { name: 'Monthly', billing: 'Billed every month', period: 'a month' },
};

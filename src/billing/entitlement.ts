import * as v from 'valibot';
import { MS_PER_DAY } from '@/core/dates';

const MAX_CACHE_AGE_MS = 7 * MS_PER_DAY;

export const EntitlementSchema = v.object({
  premium: v.boolean(),
  plan: v.picklist(['monthly', 'yearly', 'none']),
  expiresAt: v.optional(v.string()),
  /** When the store last confirmed it. */
  checkedAt: v.string(),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

/** A `checkedAt` in the future means that the clock was set back, so it proves nothing. */
export function isPremiumActive(entitlement: Entitlement | undefined, now: Date): boolean {
  if (!entitlement?.premium) return false;
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.checkedAt);
  const hasExpired =
    entitlement.expiresAt !== undefined && Date.parse(entitlement.expiresAt) <= now.getTime();
  return cacheAgeMs >= 0 && cacheAgeMs <= MAX_CACHE_AGE_MS && !hasExpired;
}

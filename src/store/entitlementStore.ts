import { createStore, type StoreApi } from 'zustand/vanilla';
import { EntitlementSchema, type Entitlement } from '@/billing/entitlement';
import type { PlanId, PurchaseResult, StoreEntitlement } from '@/services/BillingService';
import { SINGLE_RECORD_ID } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

interface EntitlementState {
  entitlement: Entitlement | undefined;
  loadEntitlement: () => Promise<void>;
  /** Keeps the cached entitlement if the store is unreachable. */
  refreshEntitlement: () => Promise<void>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult>;
  /** Resolves whether the store found a subscription. */
  restorePurchases: () => Promise<boolean>;
}
export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({ services, records }: StoreDependencies): EntitlementStore {
  const { billing, clock } = services;
  const collection = records.openCollection('entitlement', EntitlementSchema);

  return createStore<EntitlementState>((set, get) => {
    async function cacheEntitlement(storeEntitlement: StoreEntitlement): Promise<void> {
      const entitlement = { ...storeEntitlement, checkedAt: clock.getTime().toISOString() };
      set({ entitlement });
      // A failed write must not undo a purchase. The next refresh writes the cache again.
      await collection.saveRecord(SINGLE_RECORD_ID, entitlement).catch(() => undefined);
    }

    return {
      entitlement: undefined,

      loadEntitlement: async () => {
        set({ entitlement: (await collection.loadAllRecords()).get(SINGLE_RECORD_ID) });
      },

      refreshEntitlement: async () => {
        const entitlementAtStart = get().entitlement;
        const storeEntitlement = await billing.getEntitlement().catch(() => undefined);
        // A purchase that finished meanwhile is newer than this answer.
        if (storeEntitlement && get().entitlement === entitlementAtStart) {
          await cacheEntitlement(storeEntitlement);
        }
      },

      purchasePlan: async planId => {
        const result = await billing.purchase(planId);
        if (result.status === 'purchased') await cacheEntitlement(result.entitlement);
        return result;
      },

      restorePurchases: async () => {
        const storeEntitlement = await billing.restore();
        await cacheEntitlement(storeEntitlement);
        return storeEntitlement.premium;
      },
    };
  });
}

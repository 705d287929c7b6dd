import { useStore } from 'zustand';
import type { Allowance } from '@/billing/allowance';
import { useServices } from '@/services/ServicesContext';
import { getAllowance } from '@/store/getAllowance';
import { useLocalDate } from './useLocalDate';
import { useStores } from './useStores';

export function useAllowance(): Allowance {
  const stores = useStores();
  // These subscriptions render the caller again whenever an input of getAllowance changes.
  useStore(stores.history);
  useStore(stores.entitlement);
  useLocalDate();
  return getAllowance(stores, useServices().clock);
}

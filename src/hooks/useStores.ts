import { createContext, use } from 'react';
import type { AppStores } from '@/store/createAppStores';

export const StoresContext = createContext<AppStores | undefined>(undefined);

/** Subscribe with zustand's `useStore(stores.history, selector)`; call actions through `getState()`. */
export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext.');
  return stores;
}

import { Platform } from 'react-native';
import type { IncomingShare, ShareReceiver } from '@/services/ShareReceiver';
import { watchAndroidIntents } from './shareIn/watchAndroidIntents';
import { watchIosInbox } from './shareIn/watchIosInbox';

/** Watches for the life of the process, and queues the shares that arrive without a listener. */
export function createShareReceiver(): ShareReceiver {
  const pendingShares: IncomingShare[] = [];
  let currentListener: ((share: IncomingShare) => void) | undefined;

  const watchShares = Platform.OS === 'ios' ? watchIosInbox : watchAndroidIntents;
  watchShares(share => (currentListener ? currentListener(share) : pendingShares.push(share)));

  return {
    subscribe(listener) {
      currentListener = listener;
      for (const share of pendingShares.splice(0)) listener(share);
      return () => {
        if (currentListener === listener) currentListener = undefined;
      };
    },
  };
}

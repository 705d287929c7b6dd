import type { IncomingShare, ShareReceiver } from '@/services/ShareReceiver';

type ShareListener = (share: IncomingShare) => void;

/** Holds a share until the app subscribes, as a phone does with the share that launches the app. */
export class QueuedShareReceiver implements ShareReceiver {
  private readonly pendingShares: IncomingShare[] = [];
  private listener: ShareListener | undefined;

  deliverShare(share: IncomingShare): void {
    if (this.listener) this.listener(share);
    else this.pendingShares.push(share);
  }

  subscribe(listener: ShareListener): () => void {
    this.listener = listener;
    this.pendingShares.splice(0).forEach(share => listener(share));
    return () => {
      if (this.listener === listener) this.listener = undefined;
    };
  }
}

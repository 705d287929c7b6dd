import type { IncomingFile } from './FileStorage';

export type IncomingShare =
  { type: 'files'; files: IncomingFile[] } | { type: 'text'; text: string };

export interface ShareReceiver {
  /** Delivers each share once, including the one that launched the app. Returns the unsubscriber. */
  subscribe(listener: (share: IncomingShare) => void): () => void;
}

import { AppState, NativeModules } from 'react-native';
import type { IncomingFile } from '@/services/FileStorage';
import type { IncomingShare } from '@/services/ShareReceiver';
import { APPLICATION_ID } from '../applicationId';

interface SharedItem {
  contentUri?: string | null;
  fileName?: string | null;
  fileSize?: number;
  text?: string | null;
  /** Holds the text instead of `text` when that starts with "http". */
  weblink?: string | null;
}

/** The patched module of react-native-receive-sharing-intent. */
interface SharingIntentModule {
  /** Consumes the activity's intent. Resolves its items keyed by index, or null without a share. */
  getFileNames(): Promise<Record<string, SharedItem> | null>;
}

/** The authority of a content URI, after the optional Android user ID. */
const AUTHORITY_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)(?:\/|$)/;

/** FileStorage refuses to import it, so the user is told that the file could not be read. */
const REFUSED_URI = '';

/** A file URI or one of the app's own providers would let a sender name the app's private files. */
function isForeignContentUri(uri: string): boolean {
  const authority = AUTHORITY_PATTERN.exec(uri)?.[1];
  return authority !== undefined && !authority.startsWith(`${APPLICATION_ID}.`);
}

function toIncomingFile({ contentUri, fileName, fileSize }: SharedItem): IncomingFile {
  return {
    uri: contentUri && isForeignContentUri(contentUri) ? contentUri : REFUSED_URI,
    name: fileName ?? 'Shared file',
    byteCount: fileSize,
  };
}

function toIncomingShare(items: SharedItem[]): IncomingShare | undefined {
  const files = items.filter(item => item.contentUri).map(toIncomingFile);
  if (files.length > 0) return { type: 'files', files };
  const text = items[0]?.text ?? items[0]?.weblink;
  return text ? { type: 'text', text } : undefined;
}

/** Android pauses and resumes the activity around each new intent, also in the foreground. */
export function watchAndroidIntents(onShare: (share: IncomingShare) => void): void {
  const readIntent = async (): Promise<void> => {
    const sharingIntent = NativeModules.ReceiveSharingIntent as SharingIntentModule;
    // It rejects for an intent that holds neither a file nor text.
    const itemsByIndex = await sharingIntent.getFileNames().catch(() => null);
    const share = toIncomingShare(Object.values(itemsByIndex ?? {}));
    if (share) onShare(share);
  };

  AppState.addEventListener('change', state => {
    if (state === 'active') void readIntent();
  });
  void readIntent();
}

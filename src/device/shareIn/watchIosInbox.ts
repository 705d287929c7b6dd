import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { IncomingShare } from '@/services/ShareReceiver';
import { deleteNativePath, listNativeDirectory } from '../files/nativeFiles';
import { fromFileUri, getBaseName, INBOX_DIRECTORY, isFileUri } from '../files/nativePaths';

/** iOS copies a shared file to the app's Inbox and opens the app with the URL of that copy. */
export function watchIosInbox(onShare: (share: IncomingShare) => void): void {
  let hasReceivedFile = false;

  const receiveFile = (uri: string): void => {
    hasReceivedFile = true;
    onShare({ type: 'files', files: [{ uri, name: getBaseName(fromFileUri(uri)) }] });
  };

  const receiveLaunchFile = async (): Promise<void> => {
    const url = await Linking.getInitialURL();
    // After a JavaScript reload the launch URL is the same, but its file has been imported.
    if (url && isFileUri(url) && (await BlobUtil.fs.exists(fromFileUri(url)))) receiveFile(url);
  };

  /** The system never empties the Inbox, so an interrupted import leaves its file there. */
  const deleteAbandonedFiles = async (): Promise<void> => {
    const names = await listNativeDirectory(INBOX_DIRECTORY);
    if (hasReceivedFile) return;
    await Promise.all(names.map(name => deleteNativePath(`${INBOX_DIRECTORY}/${name}`)));
  };

  Linking.addEventListener('url', ({ url }) => {
    if (isFileUri(url)) receiveFile(url);
  });
  receiveLaunchFile().then(deleteAbandonedFiles).catch(console.warn);
}

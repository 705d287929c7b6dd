import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking, NativeModules } from 'react-native';
import { createShareReceiver } from '@/device/createShareReceiver';
import type { IncomingShare } from '@/services/ShareReceiver';
import { DOCUMENT_DIRECTORY, IS_IOS, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);

const INBOX_DIRECTORY = `${DOCUMENT_DIRECTORY}/Inbox`;

/** Like the patched module, it gives the activity's intent once. */
const getFileNames = jest.fn();
NativeModules.ReceiveSharingIntent = { getFileNames };

beforeEach(() => {
  jest.clearAllMocks();
  getFileNames.mockReset().mockResolvedValue(null);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

function getUri(name: string): string {
  return IS_IOS
    ? `file:///private${INBOX_DIRECTORY}/${encodeURIComponent(name)}`
    : `content://com.example.mail/${encodeURIComponent(name)}`;
}

const createShare = (name: string) => ({ type: 'files', files: [{ uri: getUri(name), name }] });

/** iOS copies the file to the Inbox; Android sets the activity's intent. */
function stageFile(name: string): void {
  if (IS_IOS) nativeDisk.writeFile(`${INBOX_DIRECTORY}/${name}`, 'document');
  else getFileNames.mockResolvedValueOnce({ 0: { contentUri: getUri(name), fileName: name } });
}

function shareToClosedApp(name: string): void {
  stageFile(name);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(getUri(name));
}

async function shareToRunningApp(name: string): Promise<void> {
  stageFile(name);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: getUri(name) });
  await leaveAndReturn();
}

async function leaveAndReturn(): Promise<void> {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  listener?.('background');
  listener?.('active');
  await flushPromises();
}

async function launchApp(): Promise<IncomingShare[]> {
  const shares: IncomingShare[] = [];
  createShareReceiver().subscribe(share => shares.push(share));
  await flushPromises();
  return shares;
}

test('a normal launch delivers nothing', async () => {
  expect(await launchApp()).toEqual([]);
});

test('share A with the app closed, leave, share B: B opens once and A does not reopen', async () => {
  shareToClosedApp('A 1.pdf');
  const shares = await launchApp();
  await leaveAndReturn();
  await shareToRunningApp('B.pdf');
  await leaveAndReturn();
  expect(shares).toEqual([createShare('A 1.pdf'), createShare('B.pdf')]);
});

test('the same file shared twice is delivered twice', async () => {
  const shares = await launchApp();
  await shareToRunningApp('A.pdf');
  await shareToRunningApp('A.pdf');
  expect(shares).toHaveLength(2);
});

test('a share without a listener goes to the next listener only', async () => {
  const [earlierListener, nextListener, laterListener] = [jest.fn(), jest.fn(), jest.fn()];
  const receiver = createShareReceiver();
  const unsubscribe = receiver.subscribe(earlierListener);
  unsubscribe();
  await shareToRunningApp('A.pdf');
  receiver.subscribe(nextListener);
  receiver.subscribe(laterListener);
  expect([earlierListener, nextListener, laterListener].map(({ mock }) => mock.calls)).toEqual([
    [],
    [[createShare('A.pdf')]],
    [],
  ]);
});

if (IS_IOS) {
  test('a launch URL whose file has been imported is ignored', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(getUri('A.pdf'));
    expect(await launchApp()).toEqual([]);
  });

  test('a normal launch deletes the file of an interrupted import', async () => {
    stageFile('Abandoned.pdf');
    await launchApp();
    expect(nativeDisk.listFiles()).toEqual([]);
  });

  test('the file that launched the app is kept for import', async () => {
    shareToClosedApp('A.pdf');
    await launchApp();
    expect(nativeDisk.listFiles()).toEqual([`${INBOX_DIRECTORY}/A.pdf`]);
  });
} else {
  test('several files arrive as one share, in order', async () => {
    const names = Array.from({ length: 12 }, (_, index) => `${index}.jpg`);
    const items = names.map(name => ({ contentUri: getUri(name), fileName: name, fileSize: 9 }));
    getFileNames.mockResolvedValueOnce(Object.fromEntries([...items.entries()].reverse()));
    expect(await launchApp()).toEqual([
      { type: 'files', files: names.map(name => ({ uri: getUri(name), name, byteCount: 9 })) },
    ]);
  });

  test.each([
    ['Milk', { text: 'Milk', weblink: null }],
    ['https://example.com', { text: null, weblink: 'https://example.com' }],
  ])('the text "%s" is delivered', async (text, item) => {
    getFileNames.mockResolvedValueOnce({ 0: { contentUri: null, fileName: null, ...item } });
    expect(await launchApp()).toEqual([{ type: 'text', text }]);
  });

  test('an intent with neither a file nor text delivers nothing', async () => {
    getFileNames.mockRejectedValueOnce(new Error('Invalid file type.'));
    expect(await launchApp()).toEqual([]);
  });

  test.each([
    'file:///data/user/0/com.platen.app/cache/photo.jpg',
    'content://com.platen.app.rnshare.fileprovider/rnshare2/platen/job.pdf',
    'content://0@com.platen.app.rnshare.fileprovider/rnshare2/platen/job.pdf',
    'content://com%2Eplaten.app.rnshare.fileprovider/rnshare2/platen/job.pdf',
  ])("the app's own file %s is delivered without its URI", async contentUri => {
    getFileNames.mockResolvedValueOnce({ 0: { contentUri } });
    expect(await launchApp()).toEqual([
      { type: 'files', files: [{ uri: '', name: 'Shared file' }] },
    ]);
  });
}

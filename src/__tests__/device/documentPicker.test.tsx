import { NativeModules } from 'react-native';
import { documentPicker } from '@/device/documentPicker';
import { IS_IOS, PICKER_DIRECTORY } from './nativeDisk';

jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = { pick: jest.fn() };
  return jest.requireActual('@react-native-documents/picker');
});

const DOCUMENT_URI = IS_IOS
  ? `file:///private${PICKER_DIRECTORY}/com.platen.app-Inbox/Lease.pdf`
  : 'content://com.android.providers.downloads.documents/document/42';

const pick: jest.Mock = NativeModules.RNDocumentPicker.pick;

const createNativeError = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() =>
  pick.mockResolvedValue([
    { uri: DOCUMENT_URI, name: 'Lease.pdf', size: 512, type: 'application/pdf' },
  ]),
);

test('the browser is filtered to PDF, JPEG and PNG', async () => {
  await documentPicker.pickPrintableFiles();
  expect(pick.mock.lastCall[0]).toMatchObject({
    mode: 'import',
    allowMultiSelection: true,
    type: IS_IOS
      ? ['com.adobe.pdf', 'public.jpeg', 'public.png']
      : ['application/pdf', 'image/jpeg', 'image/png'],
  });
});

test('the text browser offers one plain text file', async () => {
  await documentPicker.pickTextFile();
  expect(pick.mock.lastCall[0]).toMatchObject({
    allowMultiSelection: false,
    type: [IS_IOS ? 'public.plain-text' : 'text/plain'],
  });
});

test('a picked document has its URI, name and size', async () => {
  expect(await documentPicker.pickPrintableFiles()).toEqual([
    { uri: DOCUMENT_URI, name: 'Lease.pdf', byteCount: 512 },
  ]);
});

test('a document without metadata gets a name and no size', async () => {
  pick.mockResolvedValue([{ uri: DOCUMENT_URI, name: null, size: null, type: null }]);
  expect(await documentPicker.pickTextFile()).toEqual({ uri: DOCUMENT_URI, name: 'Document' });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s resolves no files', async code => {
  pick.mockRejectedValue(createNativeError(code));
  expect(await documentPicker.pickPrintableFiles()).toEqual([]);
});

test('any other error rejects', async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(documentPicker.pickPrintableFiles()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

import { NativeModules } from 'react-native';
import { shareSheet } from '@/device/shareSheet';
import { StorageFullError } from '@/services/FileStorage';
import { CACHE_DIRECTORY, IS_IOS, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const EXPORT_DIRECTORY = `${CACHE_DIRECTORY}/platen-export`;

const open: jest.Mock = NativeModules.RNShare.open;

beforeEach(() => {
  nativeDisk.writeFile(`${CACHE_DIRECTORY}/platen/export.pdf`, 'document');
  open.mockResolvedValue({ success: true, message: 'OK' });
});

test('the sheet gets the encoded URL of a file with the given name', async () => {
  await shareSheet.sharePdf('cache/export.pdf', 'Lease #2.pdf');
  const url = `file://${EXPORT_DIRECTORY}/Lease%20%232.pdf`;
  expect(open.mock.lastCall[0]).toMatchObject(IS_IOS ? { urls: [url] } : { url });
});

test('the copy replaces an earlier one and outlives the sheet', async () => {
  nativeDisk.writeFile(`${EXPORT_DIRECTORY}/Lease.pdf`, 'earlier');
  await shareSheet.sharePdf('cache/export.pdf', 'Lease.pdf');
  expect(nativeDisk.readText(`${EXPORT_DIRECTORY}/Lease.pdf`)).toBe('document');
});

test('the sheet excludes Print on iOS and the app itself on Android', async () => {
  await shareSheet.sharePdf('cache/export.pdf', 'Lease.pdf');
  expect(open.mock.lastCall[0].excludedActivityTypes).toEqual([
    IS_IOS ? 'com.apple.UIKit.activity.Print' : 'com.platen.app',
  ]);
});

test('dismissing the sheet resolves', async () => {
  open.mockResolvedValue({ success: false, message: IS_IOS ? '' : 'CANCELED' });
  await expect(shareSheet.sharePdf('cache/export.pdf', 'Lease.pdf')).resolves.toBeUndefined();
});

test('a full disk rejects with StorageFullError, in any system language', async () => {
  nativeDisk.isFull = true;
  await expect(shareSheet.sharePdf('cache/export.pdf', 'Lease.pdf')).rejects.toBeInstanceOf(
    StorageFullError,
  );
});

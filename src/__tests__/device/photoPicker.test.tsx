import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '@/device/photoPicker';
import { IS_IOS, PICKER_DIRECTORY } from './nativeDisk';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

test('a picked photo has its URI, its size and a readable name', async () => {
  const uri = `file://${PICKER_DIRECTORY}/9C4E.jpg`;
  launchPicker.mockResolvedValue({
    assets: [{ uri, fileName: IS_IOS ? '9C4E.jpg' : 'Beach.jpg', fileSize: 2048 }],
  });
  expect(await photoPicker.pickPhotos(50)).toEqual({
    status: 'picked',
    files: [{ uri, name: IS_IOS ? 'Photo 1' : 'Beach.jpg', byteCount: 2048 }],
  });
});

test('no option makes the picker ask for permission or decode at full size', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  await photoPicker.pickPhotos(12);
  expect(launchPicker).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 12,
    assetRepresentationMode: IS_IOS ? 'compatible' : 'current',
  });
});

test('dismissing the picker cancels', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhotos(50)).toEqual({ status: 'cancelled' });
});

test('a permission error is denied', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'permission' });
  expect(await photoPicker.pickPhotos(50)).toEqual({ status: 'denied' });
});

test('any other error rejects', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others' });
  await expect(photoPicker.pickPhotos(50)).rejects.toThrow('others');
});

import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { IncomingFile } from '@/services/FileStorage';
import type { PhotoPicker } from '@/services/PhotoPicker';

/** iOS names each copy with a UUID, which tells the user nothing. */
function toIncomingFile(asset: Asset, index: number): IncomingFile {
  const fileName = Platform.OS === 'android' ? asset.fileName : undefined;
  return {
    uri: asset.uri ?? '',
    name: fileName ?? `Photo ${index + 1}`,
    byteCount: asset.fileSize,
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // iOS converts HEIC and RAW to JPEG. Android's conversion decodes at full size, so there the
      // resizer does it instead.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode === 'permission') return { status: 'denied' };
    if (!response.assets) {
      throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
    }
    return { status: 'picked', files: response.assets.map(toIncomingFile) };
  },
};

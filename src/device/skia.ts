import { Skia, type SkData } from '@shopify/react-native-skia';
import BlobUtil from 'react-native-blob-util';
import { withTimeout } from '@/core/timeout';
import type { SkiaApi } from '@/services/SkiaApi';
import { fromFileUri, isFileUri } from './files/nativePaths';

const READ_TIMEOUT_MS = 30_000;

/**
 * For a file that it cannot read, Skia never settles on Android and resolves empty data on iOS.
 * The timeout covers a file that is deleted after the check.
 */
async function readData(uri: string): Promise<SkData> {
  if (!isFileUri(uri) || !(await BlobUtil.fs.exists(fromFileUri(uri)))) {
    throw new Error(`uri "${uri}" is not the file URI of an existing file.`);
  }
  return withTimeout(Skia.Data.fromURI(uri), READ_TIMEOUT_MS);
}

const dataFactory: SkiaApi['Data'] = {
  fromURI: readData,
  fromBytes: bytes => Skia.Data.fromBytes(bytes),
  fromBase64: base64 => Skia.Data.fromBase64(base64),
};

/** Skia's members are on a prototype and read native state from `this`, so it cannot be spread. */
export const skia: SkiaApi = new Proxy(Skia, {
  get(target, key): unknown {
    if (key === 'Data') return dataFactory;
    const member: unknown = Reflect.get(target, key);
    return typeof member === 'function' ? member.bind(target) : member;
  },
});

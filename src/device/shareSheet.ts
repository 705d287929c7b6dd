import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '@/services/ShareSheet';
import { APPLICATION_ID } from './applicationId';
import { detectStorageFull } from './files/detectStorageFull';
import { copyNativeFile } from './files/nativeFiles';
import { EXPORT_DIRECTORY, toFileUri, toNativePath } from './files/nativePaths';

/** iOS's Print activity would bypass the daily allowance. Android excludes by package name. */
const EXCLUDED_TARGET = Platform.OS === 'ios' ? 'com.apple.UIKit.activity.Print' : APPLICATION_ID;

export const shareSheet: ShareSheet = {
  async sharePdf(path, fileName) {
    // The receiver sees the file's own name, and on Android reads it after `open` has resolved, so
    // it gets a copy that stays until deleteStaleFiles removes it.
    const exportPath = `${EXPORT_DIRECTORY}/${fileName}`;
    await detectStorageFull(() => copyNativeFile(toNativePath(path), exportPath));
    await Share.open({
      url: toFileUri(exportPath),
      type: 'application/pdf',
      excludedActivityTypes: [EXCLUDED_TARGET],
      failOnCancel: false,
    });
  },
};

import type { StoragePath } from './FileStorage';

export interface ShareSheet {
  /**
   * Offers the PDF to other apps as `fileName`, which must be a safe file name with its extension.
   * The caller can delete `path` afterwards. Resolves also when the user dismisses the sheet.
   */
  sharePdf(path: StoragePath, fileName: string): Promise<void>;
}

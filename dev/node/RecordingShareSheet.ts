import { readFile } from 'node:fs/promises';
import type { StoragePath } from '@/services/FileStorage';
import type { ShareSheet } from '@/services/ShareSheet';
import type { NodeFileStorage } from './NodeFileStorage';

export class RecordingShareSheet implements ShareSheet {
  readonly sharedFiles: { fileName: string; pdfBytes: Uint8Array }[] = [];

  constructor(private readonly fileStorage: NodeFileStorage) {}

  async sharePdf(path: StoragePath, fileName: string): Promise<void> {
    const pdfBytes = await readFile(this.fileStorage.getAbsolutePath(path));
    this.sharedFiles.push({ fileName, pdfBytes });
  }
}

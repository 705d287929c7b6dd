import type { DocumentPicker } from '@/services/DocumentPicker';
import type { IncomingFile } from '@/services/FileStorage';
import type { PhotoPicker, PhotoPickerResult } from '@/services/PhotoPicker';

/** Cancels when no files are queued. Like older Android versions, it ignores the selection limit. */
export class ScriptedPhotoPicker implements PhotoPicker {
  isDenied = false;
  private readonly selections: IncomingFile[][] = [];

  queueFiles(files: IncomingFile[]): void {
    this.selections.push(files);
  }

  pickPhotos(): Promise<PhotoPickerResult> {
    if (this.isDenied) return Promise.resolve({ status: 'denied' });
    const files = this.selections.shift();
    return Promise.resolve(files ? { status: 'picked', files } : { status: 'cancelled' });
  }
}

/** Cancels when no files are queued. */
export class ScriptedDocumentPicker implements DocumentPicker {
  private readonly selections: IncomingFile[][] = [];

  queueFiles(files: IncomingFile[]): void {
    this.selections.push(files);
  }

  pickPrintableFiles(): Promise<IncomingFile[]> {
    return Promise.resolve(this.selections.shift() ?? []);
  }

  pickTextFile(): Promise<IncomingFile | undefined> {
    return Promise.resolve(this.selections.shift()?.[0]);
  }
}

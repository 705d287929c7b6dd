import type { IncomingFile } from './FileStorage';

export type PhotoPickerResult =
  { status: 'picked'; files: IncomingFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Older Android versions ignore `selectionLimit`, so the result can be longer. */
  pickPhotos(selectionLimit: number): Promise<PhotoPickerResult>;
}

import type { IncomingFile } from './FileStorage';

/** The filter is advisory: a provider can still return a file of any type. Cancel resolves no files. */
export interface DocumentPicker {
  /** Filters to PNG, JPEG and PDF, with multiple selection. */
  pickPrintableFiles(): Promise<IncomingFile[]>;
  pickTextFile(): Promise<IncomingFile | undefined>;
}

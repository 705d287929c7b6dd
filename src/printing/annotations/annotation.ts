import type { PDFDict } from '@cantoo/pdf-lib';
import type { Box } from './dictionaryValues';

export interface Annotation {
  dictionary: PDFDict;
  subtype: string;
  rect: Box;
  /** The document's AcroForm, which holds the defaults of its fields. */
  form: PDFDict | undefined;
}

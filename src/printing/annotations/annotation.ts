import type { AnnotationFlags, PDFDict } from '@cantoo/pdf-lib';
import { getNumber, type Box } from './dictionaryValues';
import type { PageOverlay } from './pageOverlay';

export interface Annotation {
  dictionary: PDFDict;
  subtype: string | undefined;
  rect: Box;
  /** The document's AcroForm, which holds the defaults of its fields. */
  form: PDFDict | undefined;
  /** Names the resources that the annotation's operators use. */
  overlay: PageOverlay;
}

export function hasAnnotationFlag(dictionary: PDFDict, flag: AnnotationFlags): boolean {
  return ((getNumber(dictionary, 'F') ?? 0) & flag) !== 0;
}

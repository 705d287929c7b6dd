import { PDFBool, type PDFDocument } from '@cantoo/pdf-lib';
import { UserError } from '@/core/errors';
import { getDictionary, getEntry, listItems } from './dictionaryValues';

/**
 * Refuses a dynamic XFA form. Its content is XML that only Adobe's readers lay out, and its PDF
 * pages hold nothing but a "Please wait" notice. A static one has ordinary fields too, and prints.
 */
export function assertFormIsPrintable({ catalog }: PDFDocument): void {
  const form = getDictionary(catalog, 'AcroForm');
  const isDynamic = getEntry(catalog, 'NeedsRendering') === PDFBool.True;
  if (isDynamic && getEntry(form, 'XFA') && listItems(getEntry(form, 'Fields')).length === 0) {
    throw new UserError('This form only opens in Adobe Acrobat Reader', {
      hint: 'It is an XFA form. Open it on a computer, print it to a PDF, then print that copy.',
    });
  }
}

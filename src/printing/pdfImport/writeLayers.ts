import { PDFArray, PDFDict, PDFRef, type PDFDocument } from '@cantoo/pdf-lib';
import { getDictionary, getEntry } from '../annotations/dictionaryValues';
import { isGroupPrinted } from '../annotations/visibility';
import type { Layer } from '../pdfOutput/finishDocument';
import type { ObjectCopier } from './ObjectCopier';

/**
 * Writes the optional content groups and returns whether each prints. They lose their /Usage, so
 * that a renderer shows the print state also on screen. /OCProperties must be loaded.
 */
export function writeLayers({ catalog, context }: PDFDocument, copier: ObjectCopier): Layer[] {
  const properties = getDictionary(catalog, 'OCProperties');
  const configuration = getDictionary(properties, 'D') ?? context.obj({});
  const groupRefs = getEntry(properties, 'OCGs');
  if (!(groupRefs instanceof PDFArray)) return [];
  return [...new Set(groupRefs.asArray())].flatMap(ref => {
    const group = context.lookup(ref);
    if (!(ref instanceof PDFRef && group instanceof PDFDict)) return [];
    const objectNumber = copier.replaceObject(ref, '<</Type/OCG/Name(Layer)>>');
    return { objectNumber, isPrinted: isGroupPrinted(group, configuration) };
  });
}

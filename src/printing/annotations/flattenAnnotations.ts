import { PDFDict, PDFName, PDFStream, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import { yieldToUi, type Task } from '@/core/task';
import type { Services } from '@/services/Services';
import { getBox, getDictionary, getEntry, getName, listItems } from './dictionaryValues';
import { isAnnotationPrinted } from './visibility';

/** What to draw over a page's own content, in the page's default user space. */
export interface FlattenedAnnotations {
  operators: string;
  xObjects: Record<string, PDFRef>;
}

/** Removes the page's annotations and returns those that print, or undefined if none does. */
export async function flattenAnnotations(
  _services: Pick<Services, 'skia' | 'fontProvider'>,
  page: PDFPage,
  task: Task,
): Promise<FlattenedAnnotations | undefined> {
  const flattened: FlattenedAnnotations = { operators: '', xObjects: {} };
  for (const [index, item] of listItems(getEntry(page.node, 'Annots')).entries()) {
    await yieldToUi(task);
    if (!(item instanceof PDFDict) || !isAnnotationPrinted(item, page.doc.catalog)) continue;
    const normal = getEntry(getDictionary(item, 'AP'), 'N');
    const stream = normal instanceof PDFDict ? getEntry(normal, getName(item, 'AS') ?? '') : normal;
    if (!(stream instanceof PDFStream)) continue;
    const rect = getBox(item, 'Rect');
    const box = getBox(stream.dict, 'BBox');
    if (!rect || !box?.width || !box.height) continue;
    const [scaleX, scaleY] = [rect.width / box.width, rect.height / box.height];
    const matrix = [scaleX, 0, 0, scaleY, rect.x - box.x * scaleX, rect.y - box.y * scaleY];
    flattened.xObjects[`Annotation${index}`] = page.doc.context.register(stream);
    flattened.operators += `q ${matrix.map(n => n.toFixed(4)).join(' ')} cm /Annotation${index} Do Q\n`;
  }
  page.node.delete(PDFName.Annots);
  return flattened.operators ? flattened : undefined;
}

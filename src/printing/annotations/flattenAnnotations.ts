import {
  AnnotationFlags,
  PDFDict,
  PDFName,
  rotateDegrees,
  setGraphicsState,
  translate,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { yieldToUi, type Task } from '@/core/task';
import type { TextServices } from '@/notes/typesetter';
import { hasAnnotationFlag, type Annotation } from './annotation';
import {
  findOwner,
  getBox,
  getDictionary,
  getEntry,
  getName,
  getNumber,
  listItems,
} from './dictionaryValues';
import { drawField } from './fields/drawField';
import { drawMarkup } from './markup/drawMarkup';
import { PageOverlay } from './pageOverlay';
import { isolateGraphicsState } from './paths';
import { drawStoredAppearance } from './storedAppearance';
import { isAnnotationPrinted } from './visibility';

/** What to draw over a page's own content, in the page's default user space. */
export interface FlattenedAnnotations {
  operators: string;
  xObjects: Record<string, PDFRef>;
}

const OVERLAY_NAME = 'PlatenAnnotations';

/** Removes the page's annotations and returns those that print, or undefined if none does. */
export async function flattenAnnotations(
  services: TextServices,
  page: PDFPage,
  task: Task,
): Promise<FlattenedAnnotations | undefined> {
  const { catalog } = page.doc;
  const dictionaries = listItems(getEntry(page.node, 'Annots'))
    .filter(item => item instanceof PDFDict)
    .filter(dictionary => isAnnotationPrinted(dictionary, catalog));
  page.node.delete(PDFName.Annots);
  if (dictionaries.length === 0) return undefined;

  const overlay = new PageOverlay(services, page);
  const form = getDictionary(catalog, 'AcroForm');
  const drawings: PDFOperator[][] = [];
  for (const dictionary of dictionaries) {
    const subtype = getName(dictionary, 'Subtype');
    const rect = getBox(dictionary, 'Rect');
    if (rect) drawings.push(drawAnnotation({ dictionary, subtype, rect, form, overlay }));
    await yieldToUi(task);
  }

  const operators = drawings.flat();
  if (operators.length === 0) return undefined;
  return {
    operators: `/${OVERLAY_NAME} Do\n`,
    xObjects: { [OVERLAY_NAME]: overlay.registerForm(operators) },
  };
}

function drawAnnotation(annotation: Annotation): PDFOperator[] {
  const appearance = drawAppearance(annotation);
  if (appearance.length === 0) return [];
  return isolateGraphicsState([
    ...applyBlendMode(annotation),
    ...cancelPageRotation(annotation),
    ...appearance,
  ]);
}

function drawAppearance(annotation: Annotation): PDFOperator[] {
  if (annotation.subtype === 'Widget') return drawField(annotation);
  return drawStoredAppearance(annotation) ?? drawMarkup(annotation);
}

function applyBlendMode({ dictionary, overlay }: Annotation): PDFOperator[] {
  const blendMode = getName(dictionary, 'BM');
  if (blendMode === undefined) return [];
  const state = dictionary.context.obj({ BM: blendMode });
  return [setGraphicsState(overlay.addResource('ExtGState', state))];
}

/** A NoRotate annotation, which a note's icon always is, stays upright around its top left corner. */
function cancelPageRotation({ dictionary, overlay, rect, subtype }: Annotation): PDFOperator[] {
  if (subtype !== 'Text' && !hasAnnotationFlag(dictionary, AnnotationFlags.NoRotate)) return [];
  const pageRotation = getNumber(findOwner(overlay.page.node, 'Rotate'), 'Rotate') ?? 0;
  const top = rect.y + rect.height;
  return [translate(rect.x, top), rotateDegrees(pageRotation), translate(-rect.x, -top)];
}

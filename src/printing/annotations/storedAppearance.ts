import {
  type PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  concatTransformationMatrix,
  drawObject,
  type PDFObject,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import { getBoundingBox, getRectCorners } from '@/core/polygon';
import type { Annotation } from './annotation';
import { getBox, getDictionary, getName, getNumbers, type Box } from './dictionaryValues';
import { getButtonState } from './fields/fieldValues';
import { repairFonts } from './text/repairFonts';

/** Draws the appearance stream that the file holds. Returns undefined if there is none. */
export function drawStoredAppearance(annotation: Annotation): PDFOperator[] | undefined {
  const { overlay, rect } = annotation;
  const reference = findAppearanceReference(annotation);
  const stream = reference && overlay.page.doc.context.lookup(reference);
  if (!reference || !(stream instanceof PDFStream)) return undefined;

  const box = getBox(stream.dict, 'BBox') ?? { ...rect, x: 0, y: 0 };
  convertToFormXObject(stream, box, annotation);
  // ISO 32000, 12.5.5: the bounds of the transformed box are mapped to the annotation's rectangle.
  const bounds = transformBox(box, getNumbers(stream.dict, 'Matrix'));
  if (bounds.width === 0 || bounds.height === 0) return [];
  const scaleX = rect.width / bounds.width;
  const scaleY = rect.height / bounds.height;
  const [offsetX, offsetY] = [rect.x - bounds.x * scaleX, rect.y - bounds.y * scaleY];
  return [
    concatTransformationMatrix(scaleX, 0, 0, scaleY, offsetX, offsetY),
    drawObject(overlay.addResource('XObject', reference)),
  ];
}

function findAppearanceReference(annotation: Annotation): PDFRef | undefined {
  const appearances = getDictionary(annotation.dictionary, 'AP');
  const states = getDictionary(appearances, 'N');
  const entry = states ? selectState(annotation, states) : appearances?.get(PDFName.of('N'));
  return entry instanceof PDFRef ? entry : undefined;
}

/** Without /AS, a button shows its value and any other annotation its only state. */
function selectState({ dictionary, subtype }: Annotation, states: PDFDict): PDFObject | undefined {
  const stateNames = states.keys();
  const stateName = subtype === 'Widget' ? getButtonState(dictionary) : getName(dictionary, 'AS');
  if (stateName === undefined)
    return stateNames.length === 1 ? states.get(stateNames[0]) : undefined;
  const key = stateNames.find(name => name.decodeText() === stateName);
  return key && states.get(key);
}

function transformBox(box: Box, matrix: number[]): Box {
  if (matrix.length !== 6) return box;
  const [a, b, c, d, e, f] = matrix;
  return getBoundingBox(
    getRectCorners(box).map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
}

/** Viewers draw an appearance that lacks these entries, but the Do operator needs them. */
function convertToFormXObject(appearance: PDFStream, box: Box, annotation: Annotation): void {
  const { dict } = appearance;
  const corners = [box.x, box.y, box.x + box.width, box.y + box.height];
  dict.set(PDFName.Type, PDFName.XObject);
  dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  dict.set(PDFName.of('BBox'), dict.context.obj(corners));
  dict.set(PDFName.Resources, resolveResources(appearance, annotation));
  // In an isolated group a highlight would blend with nothing and cover the text.
  dict.delete(PDFName.of('Group'));
}

function resolveResources(appearance: PDFStream, annotation: Annotation): PDFObject {
  const { form, overlay, subtype } = annotation;
  const resources = getDictionary(appearance.dict, 'Resources');
  const emptyResources = appearance.dict.context.obj({});
  if (subtype === 'Widget' || subtype === 'FreeText') {
    const fieldResources = resources ?? getDictionary(form, 'DR') ?? emptyResources;
    return repairFonts(fieldResources, appearance, annotation);
  }
  return resources ?? overlay.page.node.get(PDFName.Resources) ?? emptyResources;
}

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
import { getBox, getDictionary, getEntry, getName, getNumbers, type Box } from './dictionaryValues';
import { getButtonState } from './fields/fieldValues';
import { readDefaultAppearance } from './text/defaultAppearance';
import { findFormFont } from './text/selectFont';
import { getStandardFont } from './text/standardFonts';

/** Draws the appearance stream that the file holds. Returns undefined if there is none. */
export function drawStoredAppearance(annotation: Annotation): PDFOperator[] | undefined {
  const { overlay, rect } = annotation;
  const reference = findAppearanceReference(annotation);
  const stream = reference && overlay.page.doc.context.lookup(reference);
  if (!reference || !(stream instanceof PDFStream)) return undefined;

  const box = getBox(stream.dict, 'BBox') ?? { ...rect, x: 0, y: 0 };
  convertToFormXObject(stream.dict, box, annotation);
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
function convertToFormXObject(appearance: PDFDict, box: Box, annotation: Annotation): void {
  const corners = [box.x, box.y, box.x + box.width, box.y + box.height];
  appearance.set(PDFName.Type, PDFName.XObject);
  appearance.set(PDFName.of('Subtype'), PDFName.of('Form'));
  appearance.set(PDFName.of('BBox'), appearance.context.obj(corners));
  appearance.set(PDFName.Resources, resolveResources(appearance, annotation));
  // In an isolated group a highlight would blend with nothing and cover the text.
  appearance.delete(PDFName.of('Group'));
}

function resolveResources(appearance: PDFDict, annotation: Annotation): PDFObject {
  const { form, overlay, subtype } = annotation;
  const resources = getDictionary(appearance, 'Resources');
  const emptyResources = appearance.context.obj({});
  if (subtype === 'Widget' || subtype === 'FreeText') {
    return addDefaultFont(resources ?? getDictionary(form, 'DR') ?? emptyResources, annotation);
  }
  return resources ?? overlay.page.node.get(PDFName.Resources) ?? emptyResources;
}

/** Form fillers often name the font of /DA in the stream and leave it out of its resources. */
function addDefaultFont(resources: PDFDict, annotation: Annotation): PDFDict {
  const { fontName } = readDefaultAppearance(annotation);
  const fonts = getDictionary(resources, 'Font');
  if (fontName === undefined || getEntry(fonts, fontName)) return resources;

  const { doc } = annotation.overlay.page;
  const font = findFormFont(annotation, fontName) ?? getStandardFont(doc, fontName).font.ref;
  const completedFonts = fonts?.clone() ?? doc.context.obj({});
  completedFonts.set(PDFName.of(fontName), font);
  const completedResources = resources.clone();
  completedResources.set(PDFName.Font, completedFonts);
  return completedResources;
}

import { PDFName, type PDFDict, type PDFStream } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { decodeText, getDictionary, getName } from '../dictionaryValues';
import { findFormFont } from './selectFont';
import { getStandardFont } from './standardFonts';

const FONT_SELECTION_PATTERN = /\/([^\s/]+)\s+[-+.\d]+\s+Tf/g;

/**
 * Returns `resources` with a working font for each name that `appearance` selects. Form fillers
 * often select /Helv or /ZaDb and leave it to the viewer to find.
 */
export function repairFonts(
  resources: PDFDict,
  appearance: PDFStream,
  annotation: Annotation,
): PDFDict {
  const { doc } = annotation.overlay.page;
  const fonts = getDictionary(resources, 'Font');
  const selections = decodeText(appearance)?.matchAll(FONT_SELECTION_PATTERN) ?? [];
  const brokenNames = Array.from(selections, ([, name]) => name).filter(
    name => !isWorkingFont(getDictionary(fonts, name)),
  );
  if (brokenNames.length === 0) return resources;

  const repairedFonts = fonts?.clone() ?? doc.context.obj({});
  for (const name of brokenNames) {
    const formFont = findFormFont(annotation, name);
    const baseName = getName(getDictionary(fonts, name) ?? formFont, 'BaseFont') ?? name;
    const font =
      formFont && isWorkingFont(formFont) ? formFont : getStandardFont(doc, baseName).reference;
    repairedFonts.set(PDFName.of(name), font);
  }
  const repairedResources = resources.clone();
  repairedResources.set(PDFName.Font, repairedFonts);
  return repairedResources;
}

/** MuPDF gives ZapfDingbats a Latin encoding, with which some renderers draw no tick. */
function isWorkingFont(font: PDFDict | undefined): boolean {
  const isDingbats = getName(font, 'BaseFont') === 'ZapfDingbats';
  return font !== undefined && !(isDingbats && getName(font, 'Encoding') === 'WinAnsiEncoding');
}

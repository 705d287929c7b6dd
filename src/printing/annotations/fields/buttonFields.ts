import { AcroButtonFlags, TextAlignment, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { getDictionary, getText, type Box } from '../dictionaryValues';
import { insetBox, paintPath, traceEllipse } from '../paths';
import { readDefaultAppearance } from '../text/defaultAppearance';
import { drawSingleLine, styleText } from '../text/textLayout';
import { OFF_STATE, getButtonState, getFieldType, hasFieldFlag } from './fieldValues';

/** The caption of a check box or radio button is a character code of ZapfDingbats. */
const TICK_CAPTION = '4';
const DOT_CAPTION = 'l';

/** The gap around a radio button's dot, as a fraction of the button's size. */
const DOT_INSET_RATIO = 0.25;

export function isRoundButton(widget: Annotation): boolean {
  const { dictionary } = widget;
  const isRadio =
    getFieldType(dictionary) === 'Btn' && hasFieldFlag(dictionary, AcroButtonFlags.Radio);
  return isRadio && ['', DOT_CAPTION].includes(getCaption(widget));
}

export function drawButtonCaption(widget: Annotation, box: Box): PDFOperator[] {
  const caption = getCaption(widget);
  if (!caption) return [];
  return drawSingleLine(styleText(widget, caption, { alignment: TextAlignment.Center }), box);
}

/** Draws the mark of a check box or radio button that is on. */
export function drawButtonMark(widget: Annotation, box: Box): PDFOperator[] {
  if (!isButtonOn(widget)) return [];
  if (isRoundButton(widget)) {
    const dot = insetBox(box, Math.min(box.width, box.height) * DOT_INSET_RATIO);
    return paintPath(traceEllipse(dot), { fillColor: readDefaultAppearance(widget).color });
  }
  const mark = getCaption(widget).trim() || TICK_CAPTION;
  const style = { fontName: 'ZapfDingbats', alignment: TextAlignment.Center };
  return drawSingleLine(styleText(widget, mark, style), box);
}

/** The buttons of a group share one value, so each is on only in a state that is its own. */
function isButtonOn({ dictionary }: Annotation): boolean {
  const state = getButtonState(dictionary);
  if (state === OFF_STATE || state === '') return false;
  const stateNames = getDictionary(getDictionary(dictionary, 'AP'), 'N')?.keys();
  if (stateNames?.length) return stateNames.some(name => name.decodeText() === state);
  return (
    getText(dictionary, 'AS') !== undefined || !hasFieldFlag(dictionary, AcroButtonFlags.Radio)
  );
}

function getCaption({ dictionary }: Annotation): string {
  return getText(getDictionary(dictionary, 'MK'), 'CA') ?? '';
}

import { AcroButtonFlags, AcroChoiceFlags, PDFBool, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { drawBorder, readBorder, type Border } from '../border';
import { getColor, getDictionary, getEntry, getNumber, type Box } from '../dictionaryValues';
import { drawRotatedInBox, insetBox, paintPath, traceBox, traceEllipse } from '../paths';
import { drawStoredAppearance } from '../storedAppearance';
import { drawButtonCaption, drawButtonMark, isRoundButton } from './buttonFields';
import { getFieldType, hasFieldFlag } from './fieldValues';
import { drawComboBox, drawListBox, drawTextField } from './textFields';

/**
 * Draws a form field's widget. /NeedAppearances says that fields were edited without redrawing
 * them, so text is generated again. A signature or a button's mark stays, on a new frame.
 */
export function drawField(widget: Annotation): PDFOperator[] {
  const needsAppearances = getEntry(widget.form, 'NeedAppearances') === PDFBool.True;
  const fieldType = getFieldType(widget.dictionary);
  const isStale = needsAppearances && (fieldType === 'Tx' || fieldType === 'Ch');
  const storedAppearance = isStale ? undefined : drawStoredAppearance(widget);
  if (storedAppearance && !needsAppearances) return storedAppearance;

  const rotation = getNumber(getDictionary(widget.dictionary, 'MK'), 'R') ?? 0;
  const border = readBorder(widget.dictionary, 0);
  const generatedAppearance = drawRotatedInBox(widget.rect, rotation, box => [
    ...drawFrame(widget, box, border),
    ...(storedAppearance ? [] : drawContent(widget, insetBox(box, border.lineWidth))),
  ]);
  return [...generatedAppearance, ...(storedAppearance ?? [])];
}

function drawFrame(widget: Annotation, box: Box, border: Border): PDFOperator[] {
  const characteristics = getDictionary(widget.dictionary, 'MK');
  const fillColor = getColor(characteristics, 'BG');
  const strokeColor = border.lineWidth > 0 ? getColor(characteristics, 'BC') : undefined;
  if (isRoundButton(widget)) {
    const outline = traceEllipse(insetBox(box, border.lineWidth / 2));
    return paintPath(outline, { ...border, fillColor, strokeColor });
  }
  return [...paintPath(traceBox(box), { fillColor }), ...drawBorder(box, border, strokeColor)];
}

function drawContent(widget: Annotation, box: Box): PDFOperator[] {
  const { dictionary } = widget;
  switch (getFieldType(dictionary)) {
    case 'Tx':
      return drawTextField(widget, box);
    case 'Ch':
      return hasFieldFlag(dictionary, AcroChoiceFlags.Combo)
        ? drawComboBox(widget, box)
        : drawListBox(widget, box);
    case 'Btn':
      return hasFieldFlag(dictionary, AcroButtonFlags.PushButton)
        ? drawButtonCaption(widget, box)
        : drawButtonMark(widget, box);
    default:
      return [];
  }
}

import { AcroButtonFlags, AcroChoiceFlags, PDFBool, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { drawBorder, readBorder, type Border } from '../border';
import { getColor, getDictionary, getEntry, getNumber, type Box } from '../dictionaryValues';
import { drawRotatedInBox, insetBox, paintPath, traceBox, traceEllipse } from '../paths';
import { drawButtonCaption, drawButtonMark, isRoundButton } from './buttonFields';
import { getFieldType, hasFieldFlag } from './fieldValues';
import { drawComboBox, drawListBox, drawTextField } from './textFields';

/**
 * /NeedAppearances says that values were set without redrawing them. A signature's appearance
 * cannot be generated, and a button's states do not depend on its value, so those stay.
 */
export function isStoredAppearanceStale({ dictionary, form }: Annotation): boolean {
  const fieldType = getFieldType(dictionary);
  const showsText = fieldType === 'Tx' || fieldType === 'Ch';
  return showsText && getEntry(form, 'NeedAppearances') === PDFBool.True;
}

/** Generates the appearance of a form field's widget. */
export function drawField(widget: Annotation): PDFOperator[] {
  const characteristics = getDictionary(widget.dictionary, 'MK');
  const border = readBorder(widget.dictionary, getColor(characteristics, 'BC') ? 1 : 0);
  return drawRotatedInBox(widget.rect, getNumber(characteristics, 'R') ?? 0, box => [
    ...drawFrame(widget, box, border),
    ...drawContent(widget, insetBox(box, border.lineWidth)),
  ]);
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

import { AcroTextFlags, grayscale, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { findOwner, type Box } from '../dictionaryValues';
import { paintPath, traceBox } from '../paths';
import { getRichText } from '../text/richText';
import {
  drawAlignedLine,
  drawComb,
  drawMultiline,
  drawSingleLine,
  styleText,
} from '../text/textLayout';
import { getFieldNumber, hasFieldFlag, listChoiceOptions, listFieldValues } from './fieldValues';

/** Between the border and the text, at the sides and above the first of several lines. */
const PADDING_PT = 2;

const DEFAULT_LIST_FONT_SIZE = 12;
const LIST_ROW_HEIGHT_EM = 1.1;
const LIST_ROW_DESCENT_EM = 0.2;
const SELECTED_ROW_COLORS = { background: grayscale(0), text: grayscale(1) };

export function drawTextField(widget: Annotation, box: Box): PDFOperator[] {
  const { dictionary } = widget;
  const value = listFieldValues(dictionary).at(0) ?? getRichText(findOwner(dictionary, 'RV'), 'RV');
  if (!value) return [];
  const isPassword = hasFieldFlag(dictionary, AcroTextFlags.Password);
  const text = styleText(widget, isPassword ? value.replace(/./gu, '*') : value);

  if (hasFieldFlag(dictionary, AcroTextFlags.Multiline)) {
    return drawMultiline(text, { ...padSides(box), height: box.height - PADDING_PT });
  }
  const cellCount = Math.floor(getFieldNumber(dictionary, 'MaxLen'));
  const isComb = hasFieldFlag(dictionary, AcroTextFlags.Comb) && cellCount >= value.length;
  return isComb ? drawComb(text, box, cellCount) : drawSingleLine(text, padSides(box));
}

export function drawComboBox(widget: Annotation, box: Box): PDFOperator[] {
  const [value] = listFieldValues(widget.dictionary);
  if (value === undefined) return [];
  const option = listChoiceOptions(widget.dictionary).find(choice => choice.value === value);
  return drawSingleLine(styleText(widget, option?.label ?? value), padSides(box));
}

/** Draws the options from the first visible one, /TI, with the selected ones inverted. */
export function drawListBox(widget: Annotation, box: Box): PDFOperator[] {
  const values = listFieldValues(widget.dictionary);
  const firstIndex = Math.max(getFieldNumber(widget.dictionary, 'TI'), 0);
  const options = listChoiceOptions(widget.dictionary).slice(firstIndex);

  return options.flatMap((option, index) => {
    const isSelected = values.includes(option.value);
    const text = styleText(
      widget,
      option.label,
      isSelected ? { color: SELECTED_ROW_COLORS.text } : {},
    );
    const fontSize = text.fontSize ?? DEFAULT_LIST_FONT_SIZE;
    const height = LIST_ROW_HEIGHT_EM * fontSize;
    const baseline = box.y + box.height - (index + 1) * height;
    if (baseline + height < box.y) return [];
    const row = { ...box, y: baseline - LIST_ROW_DESCENT_EM * fontSize, height };
    return [
      ...(isSelected
        ? paintPath(traceBox(row), { fillColor: SELECTED_ROW_COLORS.background })
        : []),
      ...drawAlignedLine({ ...text, fontSize }, padSides(box), baseline),
    ];
  });
}

function padSides(box: Box): Box {
  return { ...box, x: box.x + PADDING_PT, width: box.width - 2 * PADDING_PT };
}

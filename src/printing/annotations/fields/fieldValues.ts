import type { PDFDict } from '@cantoo/pdf-lib';
import {
  decodeText,
  findOwner,
  getEntry,
  getName,
  getNumber,
  getText,
  listItems,
} from '../dictionaryValues';

export const OFF_STATE = 'Off';

export interface ChoiceOption {
  value: string;
  label: string;
}

export function getFieldType(widget: PDFDict): string | undefined {
  return getName(findOwner(widget, 'FT'), 'FT');
}

export function getFieldNumber(widget: PDFDict, key: string): number {
  return getNumber(findOwner(widget, key), key) ?? 0;
}

export function hasFieldFlag(widget: PDFDict, flag: number): boolean {
  return (getFieldNumber(widget, 'Ff') & flag) !== 0;
}

/** Only a list box can have more than one value. */
export function listFieldValues(widget: PDFDict): string[] {
  return listItems(getEntry(findOwner(widget, 'V'), 'V')).flatMap(item => decodeText(item) ?? []);
}

export function getButtonState(widget: PDFDict): string {
  return getText(widget, 'AS') ?? listFieldValues(widget)[0] ?? OFF_STATE;
}

/** An option is a string, or a pair of the stored value and the label. */
export function listChoiceOptions(widget: PDFDict): ChoiceOption[] {
  return listItems(getEntry(findOwner(widget, 'Opt'), 'Opt')).map(option => {
    const [value = '', label = value] = listItems(option).map(decodeText);
    return { value, label };
  });
}

import type { Color } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { BLACK } from '../border';
import { createColor, findOwner, getText } from '../dictionaryValues';

export interface DefaultAppearance {
  /** A key of the form's font resources. */
  fontName: string | undefined;
  /** Undefined if the text is sized to fit. */
  fontSize: number | undefined;
  color: Color;
}

const COMPONENT_COUNTS = new Map([
  ['g', 1],
  ['rg', 3],
  ['k', 4],
]);

/** Reads the /DA operators, such as `/Helv 10 Tf 0 0 1 rg`. The last of each kind applies. */
export function readDefaultAppearance({ dictionary, form }: Annotation): DefaultAppearance {
  const source = getText(findOwner(dictionary, 'DA') ?? form, 'DA') ?? '';
  const tokens = source.match(/\/?[^\s/]+/g) ?? [];
  const appearance: DefaultAppearance = { fontName: undefined, fontSize: undefined, color: BLACK };
  tokens.forEach((token, index) => {
    const componentCount = COMPONENT_COUNTS.get(token) ?? Infinity;
    if (token === 'Tf' && index >= 2) {
      appearance.fontName = tokens[index - 2].slice(1);
      appearance.fontSize = Math.abs(parseOperand(tokens[index - 1])) || undefined;
    } else if (index >= componentCount) {
      const components = tokens.slice(index - componentCount, index).map(parseOperand);
      appearance.color = createColor(components) ?? BLACK;
    }
  });
  return appearance;
}

function parseOperand(token: string): number {
  return Number.isFinite(Number(token)) ? Number(token) : 0;
}

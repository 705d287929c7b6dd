const NUMBER_PRECISION = 1e6;

/** PDF has no exponent notation, which JavaScript uses below 1e-6. */
export function formatNumbers(numbers: number[]): string {
  return numbers.map(value => Math.round(value * NUMBER_PRECISION) / NUMBER_PRECISION).join(' ');
}

export function formatRefs(objectNumbers: number[]): string {
  return objectNumbers.map(objectNumber => `${objectNumber} 0 R`).join(' ');
}

/** Hexadecimal UTF-16, so that no character of `text` can end the string. */
export function formatTextString(text: string): string {
  let hex = 'FEFF';
  for (let index = 0; index < text.length; index++) {
    hex += text.charCodeAt(index).toString(16).padStart(4, '0');
  }
  return `<${hex}>`;
}

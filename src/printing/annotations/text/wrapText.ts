import type { TextFont } from './textFont';

type MeasureText = TextFont['measureText'];

/** Sizing text to fit wraps it many times, and shaping a word with Skia is slow. */
export function cacheTextWidths(font: TextFont): MeasureText {
  const widths = new Map<string, number>();
  return text => {
    const width = widths.get(text) ?? font.measureText(text);
    widths.set(text, width);
    return width;
  };
}

/** Breaks at line ends, at spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  return text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measureText));
}

function wrapParagraph(paragraph: string, maxWidth: number, measureText: MeasureText): string[] {
  const segments = (paragraph.match(/ +|[^ ]+/g) ?? []).flatMap(word =>
    measureText(word) > maxWidth ? Array.from(word) : word,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    const width = measureText(segment);
    if (lineWidth > 0 && lineWidth + width > maxWidth && segment.trim() !== '') {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += width;
  }
  return lines.map(line => line.trimEnd());
}

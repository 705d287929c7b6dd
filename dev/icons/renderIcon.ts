import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** `square` is opaque, as the App Store requires. `foreground` and `monochrome` are adaptive layers. */
export type IconVariant = 'square' | 'rounded' | 'circle' | 'foreground' | 'monochrome';

const SVG_SIZE_PX = 1024;

/** A launcher shows the middle 72 dp of a 108 dp layer. */
const ADAPTIVE_LAYER_STYLE = `
  #background { display: none }
  #glyph { transform: translate(${SVG_SIZE_PX / 6}px, ${SVG_SIZE_PX / 6}px) scale(${72 / 108}) }`;

const STYLESHEETS: Record<IconVariant, string | undefined> = {
  square: undefined,
  rounded: '#background { rx: 22.5% }',
  circle: '#background { rx: 50% }',
  foreground: ADAPTIVE_LAYER_STYLE,
  monochrome: `${ADAPTIVE_LAYER_STYLE} #glyph > * { fill: #000 !important }`,
};

export function renderIcon(variant: IconVariant, sizePx: number): Promise<Buffer> {
  const svg = readFileSync(path.resolve('dev/icons/icon.svg'));
  const image = sharp(svg, { svg: { stylesheet: STYLESHEETS[variant] } }).resize(sizePx, sizePx);
  return (variant === 'square' ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toBuffer();
}

import {
  colorToComponents,
  concatTransformationMatrix,
  drawObject,
  type Color,
  type PDFContext,
  type PDFName,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { SkParagraph } from '@shopify/react-native-skia';
import { ALPHA_TYPE_UNPREMUL, COLOR_TYPE_RGBA_8888 } from '@/imaging/skiaEnums';
import { drawOnWhite } from '@/imaging/skiaImages';
import type { TextRun } from '@/notes/notePage';
import { getTextDirection } from '@/notes/textDirection';
import { createTypesetter, type TextServices } from '@/notes/typesetter';
import type { SkiaApi } from '@/services/SkiaApi';
import type { Box } from '../dictionaryValues';
import { isolateGraphicsState } from '../paths';
import type { TextFont } from './textFont';

interface GrayImage {
  pixels: Uint8Array;
  widthPx: number;
  heightPx: number;
}

/** Text is laid out at this size, in a line too wide to wrap, and scaled as it is drawn. */
const LAYOUT_FONT_SIZE = 32;
const LAYOUT_WIDTH = 100_000;

const PIXELS_PER_POINT = 400 / 72;
const MAX_IMAGE_SIZE_PX = { width: 4096, height: 512 };

/** Room around the advance width and the baseline for accents and overhangs, in ems. */
const EXTENT_EM = { side: 0.2, above: 1.25, below: 0.55 };

/** Green stands in for the brightness of a colour emoji. */
const GREEN_OFFSET = 1;

const COLOR_SPACES = { Grayscale: 'DeviceGray', RGB: 'DeviceRGB', CMYK: 'DeviceCMYK' };

/** Shapes any script with Skia and the system fonts, and draws each line as a masked image. */
export function createSystemFont(
  services: TextServices,
  context: PDFContext,
  addImage: (image: PDFRef) => PDFName,
): TextFont {
  const typeset = createTypesetter(services, LAYOUT_WIDTH);
  const measureText = (text: string): number =>
    typeset(createTextRun(text), paragraph => paragraph.getMaxIntrinsicWidth() / LAYOUT_FONT_SIZE);

  return {
    measureText,
    drawLine: ({ text, origin, fontSize, color }) => {
      const box = {
        x: -EXTENT_EM.side * fontSize,
        y: -EXTENT_EM.below * fontSize,
        width: (measureText(text) + 2 * EXTENT_EM.side) * fontSize,
        height: (EXTENT_EM.above + EXTENT_EM.below) * fontSize,
      };
      const mask = typeset(createTextRun(text), paragraph =>
        rasterizeLine(services.skia, paragraph, box, fontSize),
      );
      return isolateGraphicsState([
        concatTransformationMatrix(box.width, 0, 0, box.height, origin.x + box.x, origin.y + box.y),
        drawObject(addImage(registerMaskedColor(context, color, mask))),
      ]);
    },
  };
}

function createTextRun(text: string): TextRun {
  const format = { fontSizePt: LAYOUT_FONT_SIZE, isBold: false, direction: getTextDirection(text) };
  return { text, format, indentPt: 0 };
}

/** Renders, black on white, the `box` around the left end of the paragraph's baseline. */
function rasterizeLine(
  skia: SkiaApi,
  paragraph: SkParagraph,
  box: Box,
  fontSize: number,
): GrayImage {
  const widthPx = Math.min(Math.ceil(box.width * PIXELS_PER_POINT), MAX_IMAGE_SIZE_PX.width);
  const heightPx = Math.min(Math.ceil(box.height * PIXELS_PER_POINT), MAX_IMAGE_SIZE_PX.height);
  const { left = 0, baseline = 0 } = paragraph.getLineMetrics().at(0) ?? {};
  const image = drawOnWhite(skia, { widthPx, heightPx }, canvas => {
    canvas.scale(widthPx / box.width, heightPx / box.height);
    canvas.translate(-box.x, box.y + box.height);
    canvas.scale(fontSize / LAYOUT_FONT_SIZE, fontSize / LAYOUT_FONT_SIZE);
    paragraph.paint(canvas, -left, -baseline);
  });
  const rgba = image.readPixels(0, 0, {
    width: widthPx,
    height: heightPx,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_UNPREMUL,
  });
  image.dispose();
  if (!(rgba instanceof Uint8Array)) {
    throw new Error(`Skia cannot read ${widthPx} x ${heightPx} pixels.`);
  }
  const pixels = new Uint8Array(widthPx * heightPx);
  for (let index = 0; index < pixels.length; index += 1)
    pixels[index] = rgba[4 * index + GREEN_OFFSET];
  return { pixels, widthPx, heightPx };
}

/** Registers an image of one colour that is opaque where `mask` is black. */
function registerMaskedColor(context: PDFContext, color: Color, mask: GrayImage): PDFRef {
  const imageEntries = { Type: 'XObject', Subtype: 'Image', BitsPerComponent: 8 };
  const softMask = context.flateStream(mask.pixels, {
    ...imageEntries,
    Width: mask.widthPx,
    Height: mask.heightPx,
    ColorSpace: 'DeviceGray',
    Decode: [1, 0],
  });
  const pixel = Uint8Array.from(colorToComponents(color), component => Math.round(component * 255));
  return context.register(
    context.stream(pixel, {
      ...imageEntries,
      Width: 1,
      Height: 1,
      ColorSpace: COLOR_SPACES[color.type],
      SMask: context.register(softMask),
    }),
  );
}

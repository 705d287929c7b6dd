import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { GRAYSCALE_MATRIX } from '@/imaging/colorMatrices';
import { drawToJpeg, type ImagingServices } from '@/imaging/skiaImages';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';
import { getContentSize, NOTE_MARGIN_PT, type NotePage, type TextFormat } from './notePage';
import { createTypesetter, type TextServices, type Typesetter } from './typesetter';

export interface NoteRenderRequest {
  destination: StoragePath;
  longEdgePx: number;
  color: 'color' | 'mono';
}

const JPEG_QUALITY = 90;
const PAGE_NUMBER_FORMAT: TextFormat = { fontSizePt: 9, isBold: false, direction: 'ltr' };
/** Below the text, and clear of the strip at the edge of the paper that printers cannot reach. */
const PAGE_NUMBER_GAP_PT = 10;
/** How far an accent or a swash can reach outside its line. */
const GLYPH_OVERHANG_PT = 8;

/** Pictographs, flags, skin tones and keycaps: the only glyphs that ignore the black text colour. */
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\ufe0f|\u20e3/u;

/** Writes `page` as a JPEG. */
export function renderNotePage(
  services: TextServices & ImagingServices,
  page: NotePage,
  { destination, longEdgePx, color }: NoteRenderRequest,
): Promise<PixelSize> {
  const scale = longEdgePx / Math.max(page.size.width, page.size.height);
  const widthPx = Math.round(page.size.width * scale);
  const heightPx = Math.round(page.size.height * scale);
  const typesetter = createTypesetter(services, getContentSize(page.size).width);

  return drawToJpeg(services, { destination, widthPx, heightPx, quality: JPEG_QUALITY }, canvas => {
    canvas.scale(scale, scale);
    canvas.translate(NOTE_MARGIN_PT, NOTE_MARGIN_PT);
    for (const block of page.blocks) {
      typesetter(block, paragraph => {
        const needsGrayFilter = color === 'mono' && EMOJI.test(block.text);
        if (needsGrayFilter) paintInGray(services.skia, canvas, paragraph, block.topPt);
        else paragraph.paint(canvas, 0, block.topPt);
      });
    }
    if (page.pageCount > 1) drawPageNumber(typesetter, canvas, page);
  });
}

/** The layer covers only the paragraph, because filtering a whole page triples its drawing time. */
function paintInGray(skia: SkiaApi, canvas: SkCanvas, paragraph: SkParagraph, topPt: number): void {
  const filter = skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX);
  const paint = skia.Paint();
  paint.setColorFilter(filter);
  // Native `saveLayer` frees a plain object's rectangle before it reads it, so this is an SkRect.
  const bounds = skia.XYWHRect(
    -GLYPH_OVERHANG_PT,
    topPt - GLYPH_OVERHANG_PT,
    paragraph.getMaxWidth() + 2 * GLYPH_OVERHANG_PT,
    paragraph.getHeight() + 2 * GLYPH_OVERHANG_PT,
  );
  canvas.saveLayer(paint, bounds);
  paragraph.paint(canvas, 0, topPt);
  canvas.restore();
  paint.dispose();
  filter.dispose();
}

function drawPageNumber(typesetter: Typesetter, canvas: SkCanvas, page: NotePage): void {
  const { width, height } = getContentSize(page.size);
  const text = `${page.pageNumber} / ${page.pageCount}`;
  typesetter({ text, format: PAGE_NUMBER_FORMAT, indentPt: 0 }, paragraph => {
    paragraph.paint(canvas, (width - paragraph.getLongestLine()) / 2, height + PAGE_NUMBER_GAP_PT);
  });
}

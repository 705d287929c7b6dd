import type { SkCanvas } from '@shopify/react-native-skia';
import { GRAYSCALE_MATRIX } from '@/imaging/colorMatrices';
import { drawToJpeg, type ImagingServices } from '@/imaging/skiaImages';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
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
    if (color === 'mono') drawInGray(services, canvas, () => drawText(typesetter, canvas, page));
    else drawText(typesetter, canvas, page);
  });
}

/** The text is black already; the filter is for emoji, which ignore the text colour. */
function drawInGray({ skia }: ImagingServices, canvas: SkCanvas, draw: () => void): void {
  const filter = skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX);
  const paint = skia.Paint();
  paint.setColorFilter(filter);
  canvas.saveLayer(paint);
  paint.dispose();
  filter.dispose();
  draw();
  canvas.restore();
}

function drawText(typesetter: Typesetter, canvas: SkCanvas, page: NotePage): void {
  for (const block of page.blocks) {
    typesetter(block, paragraph => paragraph.paint(canvas, 0, block.topPt));
  }
  if (page.pageCount === 1) return;

  const { width, height } = getContentSize(page.size);
  const text = `${page.pageNumber} / ${page.pageCount}`;
  typesetter({ text, format: PAGE_NUMBER_FORMAT, indentPt: 0 }, paragraph => {
    paragraph.paint(canvas, (width - paragraph.getLongestLine()) / 2, height + PAGE_NUMBER_GAP_PT);
  });
}

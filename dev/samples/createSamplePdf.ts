import { colorString, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { PageContent } from './documentContent';
import { layOutPage, PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from './layOutPage';

const toPdfColor = (
  color: string | undefined,
): ReturnType<typeof colorString>['rgb'] | undefined =>
  color ? colorString(color).rgb : undefined;

/** With `userPassword`, the PDF needs that password to open. */
export async function createSamplePdf(
  pages: PageContent[],
  userPassword?: string,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const regularFont = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  pages.forEach((content, index) => {
    const page = document.addPage([PAGE_WIDTH_PT, PAGE_HEIGHT_PT]);
    for (const shape of layOutPage(content, `Page ${index + 1} of ${pages.length}`)) {
      const position = { x: shape.x, y: PAGE_HEIGHT_PT - shape.y };
      if (shape.type === 'text') {
        const font = shape.isBold ? boldFont : regularFont;
        page.drawText(shape.text, {
          ...position,
          font,
          size: shape.size,
          color: toPdfColor(shape.color),
        });
      } else {
        const paint = shape.fill
          ? { color: toPdfColor(shape.fill) }
          : { borderColor: toPdfColor(shape.stroke), borderWidth: 2 };
        page.drawSvgPath(shape.path, { ...position, ...paint, scale: shape.scale });
      }
    }
  });
  if (userPassword) document.encrypt({ userPassword, ownerPassword: userPassword });
  return document.save();
}

import type { Size } from '@/core/geometry';
import { createDetachedTask, yieldToUi, type Task } from '@/core/task';
import { breakParagraph, type CellLine } from './breakLines';
import {
  FONT_SIZES_PT,
  getContentSize,
  getLineHeightPt,
  type NotePage,
  type TextBlock,
  type TextFormat,
  type TextSize,
} from './notePage';
import { getTextDirection } from './textDirection';
import { createTypesetter, type TextServices } from './typesetter';

export interface NoteLayoutOptions {
  /** The page in points, margins included. */
  size: Size;
  textSize: TextSize;
  /** Printed in bold above the text. */
  heading?: string;
}

const HEADING_SCALE = 1.5;
/** An `await` for each line would take longer than the layout of a short line. */
const LINES_PER_YIELD = 16;

/** Every character at which Skia would break a line. */
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Terminal colour codes, and control characters other than tab. NUL ends the text in native Skia. */
const UNPRINTABLE_CHARACTERS = /(?!\t)\p{Cc}(?:\[[\d;]*m)?/gu;

/** Returns at least one page. Blank lines at the end of `text` add none. */
export async function paginateNote(
  services: TextServices,
  text: string,
  options: NoteLayoutOptions,
  task: Task = createDetachedTask(),
): Promise<NotePage[]> {
  const { width, height } = getContentSize(options.size);
  const typesetter = createTypesetter(services, width);
  const pages = createPageFiller(height);
  let lineCount = 0;

  for (const paragraph of splitParagraphs(text, options)) {
    for (const line of breakParagraph(typesetter, paragraph.text, paragraph.format, width)) {
      if (lineCount % LINES_PER_YIELD === 0) await yieldToUi(task);
      lineCount += 1;
      pages.addLine(line);
    }
  }

  return pages.blocksByPage.map((blocks, index) => ({
    size: options.size,
    blocks: blocks.filter(block => block.text !== ''),
    pageNumber: index + 1,
    pageCount: pages.blocksByPage.length,
  }));
}

function* splitParagraphs(
  text: string,
  { textSize, heading }: NoteLayoutOptions,
): Generator<{ text: string; format: TextFormat }> {
  const fontSizePt = FONT_SIZES_PT[textSize];
  const lines = (heading ? `${heading}\n\n${text}` : text).trimEnd().split(LINE_BREAK);
  for (const [index, line] of lines.entries()) {
    const isHeading = Boolean(heading) && index === 0;
    const printedText = line.replace(UNPRINTABLE_CHARACTERS, '').trimEnd();
    yield {
      text: printedText,
      format: {
        fontSizePt: isHeading ? fontSizePt * HEADING_SCALE : fontSizePt,
        isBold: isHeading,
        direction: getTextDirection(printedText),
      },
    };
  }
}

interface PageFiller {
  blocksByPage: TextBlock[][];
  addLine(line: CellLine): void;
}

function createPageFiller(contentHeightPt: number): PageFiller {
  let blocks: TextBlock[] = [];
  const blocksByPage = [blocks];
  let bottomPt = 0;

  function addLine({ startsAfter, ...run }: CellLine): void {
    const lineHeightPt = getLineHeightPt(run.format);
    if (startsAfter !== 'tab') bottomPt += lineHeightPt;
    if (bottomPt > contentHeightPt) {
      blocks = [];
      blocksByPage.push(blocks);
      bottomPt = lineHeightPt;
    }
    // Wrapped lines stay in one block, so that the bidirectional algorithm sees their context.
    const openBlock = startsAfter === 'wrap' ? blocks.at(-1) : undefined;
    if (openBlock) openBlock.text += run.text;
    else blocks.push({ ...run, topPt: bottomPt - lineHeightPt });
  }

  return { blocksByPage, addLine };
}

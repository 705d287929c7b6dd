import type { PageContent } from './documentContent';
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH, RIDGE_PATHS, type Landscape } from './landscapes';

/** In points from the top left of an A4 page. */
export type Shape =
  | {
      type: 'text';
      text: string;
      x: number;
      y: number;
      size: number;
      color: string;
      isBold: boolean;
    }
  | {
      type: 'path';
      path: string;
      x: number;
      y: number;
      scale: number;
      fill?: string;
      stroke?: string;
    };

/** Shapes whose `y` is relative to the top of the block. */
interface Block {
  shapes: Shape[];
  height: number;
}

export const PAGE_WIDTH_PT = 595.28;
export const PAGE_HEIGHT_PT = 841.89;

const MARGIN_PT = 60;
const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * MARGIN_PT;
const ROW_HEIGHT_PT = 26;
const LINE_HEIGHT_PT = 17;
const CROPPED_SKY_HEIGHT = 50;
/** Wraps at the last space within 85 characters. */
const LINE_PATTERN = /\S.{0,84}(?=\s|$)/g;
const TEXT_COLOR = '#27272a';
const MUTED_COLOR = '#71717a';
const SIGNATURE_PATH =
  'M0 0 C12 -46 22 -44 26 -8 C40 -52 52 -40 52 -6 C66 -34 72 -22 78 -10 C92 0 112 -14 132 -24';

function createText(
  text: string,
  y: number,
  size: number,
  color: string,
  isBold = false,
  x = MARGIN_PT,
): Shape {
  return { type: 'text', text, x, y, size, color, isBold };
}

function createBar(y: number, width: number, height: number, fill: string): Shape {
  const path = `M0 0 L${width} 0 L${width} ${height} L0 ${height} Z`;
  return { type: 'path', path, x: MARGIN_PT, y, scale: 1, fill };
}

function createHeaderBlock({ title, subtitle, accentColor }: PageContent): Block {
  const shapes = [
    createBar(0, 56, 6, accentColor),
    createText(title, 42, 28, accentColor, true),
    createText(subtitle, 64, 12, MUTED_COLOR),
  ];
  return { shapes, height: 88 };
}

function createIllustrationBlock({ skyColors, ridgeColors, sunX }: Landscape): Block {
  const scale = CONTENT_WIDTH_PT / LANDSCAPE_WIDTH;
  const height = (LANDSCAPE_HEIGHT - CROPPED_SKY_HEIGHT) * scale;
  const placement = { type: 'path', x: MARGIN_PT, y: -CROPPED_SKY_HEIGHT * scale, scale } as const;
  const sky = createBar(0, CONTENT_WIDTH_PT, height - 1, skyColors[0]);
  const sun = {
    ...placement,
    path: `M${sunX - 26} 100 a26 26 0 1 0 52 0 a26 26 0 1 0 -52 0`,
    fill: '#fff7ed',
  };
  const ridges = RIDGE_PATHS.map((path, index) => ({
    ...placement,
    path,
    fill: ridgeColors[index],
  }));
  return { shapes: [sky, sun, ...ridges], height: height + 22 };
}

function createTableBlock(rows: [string, string][]): Block {
  const shapes = rows.flatMap(([label, value], index) => {
    const y = index * ROW_HEIGHT_PT;
    return [
      createBar(y, CONTENT_WIDTH_PT, ROW_HEIGHT_PT - 2, '#f1f2f6'),
      createText(label, y + 16, 11, TEXT_COLOR, false, MARGIN_PT + 10),
      createText(value, y + 16, 11, TEXT_COLOR, true, PAGE_WIDTH_PT / 2),
    ];
  });
  return { shapes, height: rows.length * ROW_HEIGHT_PT + 18 };
}

function createSectionBlock([heading, body]: [string, string], accentColor: string): Block {
  const lines = (body.match(LINE_PATTERN) ?? []).map((line, index) =>
    createText(line, 36 + index * LINE_HEIGHT_PT, 11.5, TEXT_COLOR),
  );
  return {
    shapes: [createText(heading, 14, 14, accentColor, true), ...lines],
    height: 44 + lines.length * LINE_HEIGHT_PT,
  };
}

function createSignatureBlock(): Block {
  const shapes: Shape[] = [
    { type: 'path', path: SIGNATURE_PATH, x: MARGIN_PT + 12, y: 58, scale: 1, stroke: '#1e3a8a' },
    createBar(66, 200, 0.8, MUTED_COLOR),
    createText('Signature', 82, 10, MUTED_COLOR),
  ];
  return { shapes, height: 90 };
}

/** One layout serves the sample PDFs and the paper in the camera's photos. */
export function layOutPage(content: PageContent, footer: string): Shape[] {
  const { illustration, rows, sections, accentColor, isSigned } = content;
  const blocks = [createHeaderBlock(content)];
  if (illustration) blocks.push(createIllustrationBlock(illustration));
  if (rows) blocks.push(createTableBlock(rows));
  blocks.push(...sections.map(section => createSectionBlock(section, accentColor)));
  if (isSigned) blocks.push(createSignatureBlock());

  const shapes: Shape[] = [];
  let blockTop = MARGIN_PT;
  for (const block of blocks) {
    shapes.push(...block.shapes.map(shape => ({ ...shape, y: blockTop + shape.y })));
    blockTop += block.height;
  }
  return [...shapes, createText(footer, PAGE_HEIGHT_PT - 44, 9, MUTED_COLOR)];
}

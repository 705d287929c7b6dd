import type { PageContent } from './documentContent';
import { LANDSCAPE_WIDTH, RIDGE_PATHS, type Landscape } from './landscapes';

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

export const PAGE_WIDTH_PT = 595.28;
export const PAGE_HEIGHT_PT = 841.89;

const MARGIN_PT = 60;
const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * MARGIN_PT;
const ROW_HEIGHT_PT = 26;
const LINE_HEIGHT_PT = 17;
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

/** Takes the top of the block, and returns its shapes and its height. */
type Block = (y: number) => [shapes: Shape[], height: number];

const createHeaderBlock =
  ({ title, subtitle, accentColor }: PageContent): Block =>
  y => [
    [
      createBar(y, 56, 6, accentColor),
      createText(title, y + 42, 28, accentColor, true),
      createText(subtitle, y + 64, 12, MUTED_COLOR),
    ],
    88,
  ];

const createIllustrationBlock =
  ({ skyColors, ridgeColors, sunX }: Landscape): Block =>
  y => {
    const croppedHeight = 50;
    const scale = CONTENT_WIDTH_PT / LANDSCAPE_WIDTH;
    const placement = { type: 'path', x: MARGIN_PT, y: y - croppedHeight * scale, scale } as const;
    const sunPath = `M${sunX - 26} 100 a26 26 0 1 0 52 0 a26 26 0 1 0 -52 0`;
    const height = 250 * scale;
    const ridges = RIDGE_PATHS.map((path, index) => ({
      ...placement,
      path,
      fill: ridgeColors[index],
    }));
    const sky = createBar(y, CONTENT_WIDTH_PT, height - 1, skyColors[0]);
    return [[sky, { ...placement, path: sunPath, fill: '#fff7ed' }, ...ridges], height + 22];
  };

const createTableBlock =
  (rows: [string, string][]): Block =>
  y => [
    rows.flatMap(([label, value], index) => {
      const rowY = y + index * ROW_HEIGHT_PT;
      return [
        createBar(rowY, CONTENT_WIDTH_PT, ROW_HEIGHT_PT - 2, '#f1f2f6'),
        createText(label, rowY + 16, 11, TEXT_COLOR, false, MARGIN_PT + 10),
        createText(value, rowY + 16, 11, TEXT_COLOR, true, PAGE_WIDTH_PT / 2),
      ];
    }),
    rows.length * ROW_HEIGHT_PT + 18,
  ];

const createSectionBlock =
  ([heading, body]: [string, string], accentColor: string): Block =>
  y => {
    const lines = (body.match(LINE_PATTERN) ?? []).map((line, index) =>
      createText(line, y + 36 + index * LINE_HEIGHT_PT, 11.5, TEXT_COLOR),
    );
    return [
      [createText(heading, y + 14, 14, accentColor, true), ...lines],
      44 + lines.length * LINE_HEIGHT_PT,
    ];
  };

const signatureBlock: Block = y => [
  [
    {
      type: 'path',
      path: SIGNATURE_PATH,
      x: MARGIN_PT + 12,
      y: y + 58,
      scale: 1,
      stroke: '#1e3a8a',
    },
    createBar(y + 66, 200, 0.8, MUTED_COLOR),
    createText('Signature', y + 82, 10, MUTED_COLOR),
  ],
  90,
];

/** One layout serves the sample PDFs and the paper in the camera's photos. */
export function layOutPage(content: PageContent, footer: string): Shape[] {
  const { illustration, rows, sections, accentColor, isSigned } = content;
  const blocks = [
    createHeaderBlock(content),
    ...(illustration ? [createIllustrationBlock(illustration)] : []),
    ...(rows ? [createTableBlock(rows)] : []),
    ...sections.map(section => createSectionBlock(section, accentColor)),
    ...(isSigned ? [signatureBlock] : []),
  ];
  let y = MARGIN_PT;
  const shapes = blocks.flatMap(block => {
    const [blockShapes, height] = block(y);
    y += height;
    return blockShapes;
  });
  return [...shapes, createText(footer, PAGE_HEIGHT_PT - 44, 9, MUTED_COLOR)];
}

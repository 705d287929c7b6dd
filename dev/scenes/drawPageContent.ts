import type { Rect } from '@/core/geometry';
import { drawPageRect, type Projection } from './projectPage';
import type { SeededRandom } from './SeededRandom';

type BlockDrawer = (random: SeededRandom, project: Projection, block: Rect) => string[];

function listRowPositions({ y, height }: Rect, spacing: number): number[] {
  return Array.from({ length: Math.floor(height / spacing) }, (_, row) => y + row * spacing);
}

/** Words are bars, so that a scene needs no font and is the same on every machine. */
const drawParagraph: BlockDrawer = (random, project, block) => {
  const spacing = random.getNumber(0.016, 0.035);
  const fill = `fill="#111" opacity="${random.getNumber(0.4, 0.85)}"`;
  return listRowPositions(block, spacing).flatMap(y => {
    const words: string[] = [];
    const endX = block.x + block.width * (random.getBoolean(0.8) ? 1 : random.getNumber(0.2, 1));
    for (let x = block.x; x < endX;) {
      const width = Math.min(random.getNumber(0.02, 0.1), endX - x);
      words.push(drawPageRect(project, { x, y, width, height: 0.35 * spacing }, fill));
      x += width + 0.015;
    }
    return words;
  });
};

const drawTable: BlockDrawer = (random, project, block) => {
  const stroke = `fill="none" stroke="#222" stroke-width="${random.getNumber(0.6, 1.8)}"`;
  const spacing = random.getNumber(0.03, 0.08);
  return [
    drawPageRect(project, block, stroke),
    drawPageRect(project, { ...block, width: block.width * random.getNumber(0.2, 0.7) }, stroke),
    ...listRowPositions(block, spacing).map(y =>
      drawPageRect(project, { ...block, y, height: spacing }, stroke),
    ),
  ];
};

const drawPicture: BlockDrawer = (random, project, block) =>
  [1, 0.6, 0.4, 0.3].map(scale => {
    const rect = {
      x: block.x + random.getNumber(0, 1 - scale) * block.width,
      y: block.y + random.getNumber(0, 1 - scale) * block.height,
      width: scale * block.width,
      height: scale * block.height,
    };
    return drawPageRect(project, rect, `fill="${random.getColor([5, 60], [15, 70])}"`);
  });

const BLOCK_DRAWERS = [drawParagraph, drawParagraph, drawParagraph, drawTable, drawPicture];

/** Returns SVG for one to three blocks of text, tables or pictures, and at times a colour band. */
export function drawPageContent(random: SeededRandom, project: Projection): string {
  const margin = random.getNumber(0.04, 0.13);
  const blockCount = random.pickItem([1, 2, 2, 3]);
  const height = (random.pickItem([1, 1, 0.6]) * (1 - 2 * margin)) / blockCount;
  const shapes = Array.from({ length: blockCount }, (_, index) => {
    const y = margin + index * height;
    const block = { x: margin, y, width: 1 - 2 * margin, height: height - 0.02 };
    return random.pickItem(BLOCK_DRAWERS)(random, project, block);
  }).flat();
  if (random.getBoolean(0.12)) {
    const band = { x: 0, y: 0, width: 1, height: random.getNumber(0.08, 0.2) };
    shapes.push(drawPageRect(project, band, `fill="${random.getColor([30, 80], [25, 60])}"`));
  }
  return shapes.join('');
}

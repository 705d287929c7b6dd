import sharp from 'sharp';
import { clampValue, type Size } from '@/core/geometry';
import { mapCorners, type Quadrilateral } from '@/core/polygon';
import { choosePose } from './choosePose';
import {
  drawChecklist,
  drawFlatBook,
  drawPage,
  drawShadedFacingPage,
  drawSpiralNotebook,
} from './drawPages';
import {
  drawCastShadow,
  drawClutter,
  drawDesk,
  drawFingers,
  drawLightFalloff,
  drawPenAndCable,
} from './drawSurroundings';
import { createProjection, projectCorners } from './projectPage';
import { SeededRandom } from './SeededRandom';

export const SCENE_KINDS = [
  'plain',
  'clutter',
  'fingers',
  'whiteOnWhite',
  'shadow',
  'receipt',
  'card',
  'book',
  'touchingFrame',
  'fillingFrame',
  'noPage',
  'spiralNotebook',
  'flatBook',
  'checklistTouchingFrame',
] as const;
export type SceneKind = (typeof SCENE_KINDS)[number];

export interface Scene extends Size {
  jpeg: Buffer;
  /** In pixels. Undefined if the photo should not be cropped. */
  corners: Quadrilateral | undefined;
}

const A4_ASPECT_RATIO = 210 / 297;
const ASPECT_RATIOS: Partial<Record<SceneKind, number>> = { receipt: 1 / 3, card: 85.6 / 54 };
const COVERAGE_RANGES: Partial<Record<SceneKind, [number, number]>> = {
  card: [0.35, 0.8],
  touchingFrame: [0.97, 1.06],
  fillingFrame: [1.2, 1.3],
  spiralNotebook: [0.65, 0.93],
  flatBook: [0.65, 0.93],
  checklistTouchingFrame: [0.97, 1.06],
};
const PAGE_DRAWERS: Partial<Record<SceneKind, typeof drawPage>> = {
  spiralNotebook: drawSpiralNotebook,
  flatBook: drawFlatBook,
  checklistTouchingFrame: drawChecklist,
};
/** These need the page, or its facing page, to reach the side of the photo. */
const PORTRAIT_KINDS: SceneKind[] = [
  'touchingFrame',
  'fillingFrame',
  'spiralNotebook',
  'flatBook',
  'checklistTouchingFrame',
];
const PORTRAIT_SIZE = { width: 600, height: 800 };
const IMAGE_SIZES = [
  PORTRAIT_SIZE,
  PORTRAIT_SIZE,
  { width: 450, height: 800 },
  { width: 800, height: 600 },
];
const SENSOR_NOISE_LEVELS = 5;
/** It does not depend on the number of kinds, so that a new kind leaves the other scenes alone. */
const SEED_STRIDE = 11;

/** Draws a photo of a document. The same `kind` and `seed` give the same photo. */
export async function generateScene(kind: SceneKind, seed: number): Promise<Scene> {
  const random = new SeededRandom(seed * SEED_STRIDE + SCENE_KINDS.indexOf(kind));
  const size = PORTRAIT_KINDS.includes(kind) ? PORTRAIT_SIZE : random.pickItem(IMAGE_SIZES);
  const pose = choosePose(random, size, {
    aspectRatio: ASPECT_RATIOS[kind] ?? A4_ASPECT_RATIO,
    coverage: random.getNumber(...(COVERAGE_RANGES[kind] ?? [0.5, 0.93])),
  });
  const project = createProjection(pose, size);
  const hasClutter = kind === 'clutter' || kind === 'noPage';
  const drawDocument = PAGE_DRAWERS[kind] ?? drawPage;
  const layers = [
    kind === 'whiteOnWhite'
      ? drawDesk(random, size, random.getColor([0, 20], [85, 95]), 0.01)
      : drawDesk(random, size, random.getColor([0, 45], [8, 78]), random.getNumber(0, 0.15)),
    drawClutter(random, size, random.pickItem(hasClutter ? [3, 5, 8] : [0, 0, 1])),
    kind === 'book' ? drawShadedFacingPage(random, project) : '',
    kind === 'noPage' ? '' : drawDocument(random, project, choosePaperColor(random, kind)),
    hasClutter ? drawPenAndCable(random, size) : '',
    kind === 'fingers'
      ? drawFingers(random, project({ x: 1, y: random.getNumber(0, 1) }), pose.center)
      : '',
    kind === 'shadow' || random.getBoolean(0.15) ? drawCastShadow(random, size) : '',
    drawLightFalloff(random),
  ];
  const corners = mapCorners(projectCorners(project), ({ x, y }) => ({
    x: clampValue(x, 0, size.width),
    y: clampValue(y, 0, size.height),
  }));
  return {
    ...size,
    jpeg: await photographSvg(random, size, layers.join('')),
    corners: kind === 'noPage' || kind === 'fillingFrame' ? undefined : corners,
  };
}

function choosePaperColor(random: SeededRandom, kind: SceneKind): string {
  return kind === 'card' ? random.getColor([10, 70], [40, 92]) : random.getColor([0, 40], [88, 97]);
}

/** Rasterises `markup` with a camera's blur, noise and compression. */
async function photographSvg(random: SeededRandom, size: Size, markup: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">${markup}</svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .removeAlpha()
    .blur(random.getNumber(0.4, 1.2))
    .raw()
    .toBuffer();
  const noisyPixels = Uint8ClampedArray.from(pixels).map(
    value => value + random.getNumber(-SENSOR_NOISE_LEVELS, SENSOR_NOISE_LEVELS),
  );
  return sharp(noisyPixels, { raw: { ...size, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

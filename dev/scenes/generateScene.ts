import sharp from 'sharp';
import { clampValue, type Size } from '@/core/geometry';
import { mapCorners, type Quadrilateral } from '@/core/polygon';
import { choosePose } from './choosePose';
import { drawPageContent } from './drawPageContent';
import {
  drawCastShadow,
  drawClutter,
  drawDesk,
  drawFingers,
  drawLightFalloff,
  drawPenAndCable,
} from './drawSurroundings';
import {
  createProjection,
  drawPageRect,
  projectCorners,
  UNIT_RECT,
  type Projection,
} from './projectPage';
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
};
const PORTRAIT_SIZE = { width: 600, height: 800 };
const IMAGE_SIZES = [
  PORTRAIT_SIZE,
  PORTRAIT_SIZE,
  { width: 450, height: 800 },
  { width: 800, height: 600 },
];
const SENSOR_NOISE_LEVELS = 5;

/** Draws a photo of a document. The same `kind` and `seed` give the same photo. */
export async function generateScene(kind: SceneKind, seed: number): Promise<Scene> {
  const random = new SeededRandom(seed * SCENE_KINDS.length + SCENE_KINDS.indexOf(kind));
  const size = kind.endsWith('Frame') ? PORTRAIT_SIZE : random.pickItem(IMAGE_SIZES);
  const pose = choosePose(random, size, {
    aspectRatio: ASPECT_RATIOS[kind] ?? A4_ASPECT_RATIO,
    coverage: random.getNumber(...(COVERAGE_RANGES[kind] ?? [0.5, 0.93])),
  });
  const project = createProjection(pose, size);
  const hasClutter = kind === 'clutter' || kind === 'noPage';
  const layers = [
    kind === 'whiteOnWhite'
      ? drawDesk(random, size, random.getColor([0, 20], [85, 95]), 0.01)
      : drawDesk(random, size, random.getColor([0, 45], [8, 78]), random.getNumber(0, 0.15)),
    drawClutter(random, size, random.pickItem(hasClutter ? [3, 5, 8] : [0, 0, 1])),
    kind === 'book' ? drawFacingPage(random, project) : '',
    kind === 'noPage' ? '' : drawPage(random, project, choosePaperColor(random, kind)),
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

function drawPage(random: SeededRandom, project: Projection, color: string): string {
  const offset = `${random.getNumber(-2, 2)} ${random.getNumber(-1, 3)}`;
  const contactShadow = `transform="translate(${offset})" stroke="black" stroke-width="2"
    opacity="${random.getNumber(0.05, 0.3)}"`;
  return [
    drawPageRect(project, UNIT_RECT, contactShadow),
    drawPageRect(project, UNIT_RECT, `fill="${color}"`),
    drawPageContent(random, project),
  ].join('');
}

/** The cover of an open book and its left page, which runs out of the photo. */
function drawFacingPage(random: SeededRandom, project: Projection): string {
  const cover = { x: -1.5, y: -0.015, width: 2.52, height: 1.03 };
  const projectLeft: Projection = ({ x, y }) => project({ x: 1.5 * (x - 1), y });
  return [
    drawPageRect(project, cover, `fill="${random.getColor([10, 60], [15, 50])}"`),
    drawPage(random, projectLeft, random.getColor([0, 15], [72, 85])),
  ].join('');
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

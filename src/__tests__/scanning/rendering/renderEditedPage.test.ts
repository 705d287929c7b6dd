import type { Rotation } from '@/core/geometry';
import { getRectCorners, scaleCorners } from '@/core/polygon';
import { FULL_QUAD, type Quad } from '@/scanning/pageEdit';
import { renderEditedPage } from '@/scanning/rendering/renderEditedPage';
import { createNodeServices } from '../../../../dev/node/createNodeServices';
import { createProjection, drawPageRect, projectCorners } from '../../../../dev/scenes/projectPage';
import { drawPhoto, renderEdit } from '../../support/editedPages';
import { listStoredFiles, writeStoredFile } from '../../support/files';
import {
  BLACK,
  BLUE,
  createTestImage,
  expectColorAt,
  expectQuadrantColors,
  GREEN,
  RED,
  YELLOW,
  type Rgb,
} from '../../support/images';

const ROTATED_QUADRANTS: [Rotation, [Rgb, Rgb, Rgb, Rgb]][] = [
  [0, [RED, GREEN, BLUE, YELLOW]],
  [90, [BLUE, RED, YELLOW, GREEN]],
  [180, [YELLOW, BLUE, GREEN, RED]],
  [270, [GREEN, YELLOW, RED, BLUE]],
];

/** A 1:3 receipt with four coloured quadrants, photographed at 30° on a black desk. */
async function photographReceipt(): Promise<{ photo: Uint8Array; quad: Quad }> {
  const pose = {
    aspectRatio: 1 / 3,
    heightPx: 300,
    center: { x: 150, y: 190 },
    rollDegrees: 0,
    pitchDegrees: 30,
    yawDegrees: 0,
    focalLengthPx: 300,
    curl: 0,
  };
  const project = createProjection(pose, { width: 300, height: 400 });
  const quadrants = [RED, GREEN, BLUE, YELLOW].map((color, index) => {
    const rect = { x: (index % 2) / 2, y: Math.floor(index / 2) / 2, width: 0.5, height: 0.5 };
    return drawPageRect(project, rect, `fill="rgb(${color.join()})"`);
  });
  return {
    photo: await drawPhoto(300, 400, `<rect width="300" height="400"/>${quadrants.join('')}`),
    quad: scaleCorners(projectCorners(project), { width: 1 / 300, height: 1 / 400 }),
  };
}

describe('crop', () => {
  /** A 200 × 100 page at (40, 60) on a black 400 × 300 photo. */
  const drawPageOnDesk = (): Promise<Uint8Array> =>
    drawPhoto(
      400,
      300,
      `<rect width="400" height="300"/>
      <rect x="40" y="60" width="100" height="50" fill="#f00"/>
      <rect x="140" y="60" width="100" height="50" fill="#0f0"/>
      <rect x="40" y="110" width="100" height="50" fill="#00f"/>
      <rect x="140" y="110" width="100" height="50" fill="#ff0"/>`,
    );
  const quad = getRectCorners({ x: 0.1, y: 0.2, width: 0.5, height: 1 / 3 });

  test.each(ROTATED_QUADRANTS)('keeps only the page, rotated by %i°', async (rotation, colors) => {
    const page = await renderEdit(await drawPageOnDesk(), { quad, rotation });

    expect([page.widthPx, page.heightPx]).toEqual(rotation % 180 ? [100, 200] : [200, 100]);
    expectColorAt(page, 0, 0, colors[0]);
    expectColorAt(page, 1, 0, colors[1]);
    expectColorAt(page, 0, 1, colors[2]);
    expectColorAt(page, 1, 1, colors[3]);
  });

  test('takes the bounding box of a skewed quad', async () => {
    const { photo, quad } = await photographReceipt();

    const page = await renderEdit(photo, { quad });

    expect(page.widthPx).toBe(Math.round(quad[2].x * 300) - Math.round(quad[3].x * 300));
    expectColorAt(page, 0.02, 0.02, BLACK);
  });

  test('writes one pixel for a quad without area', async () => {
    const quad = getRectCorners({ x: 0.25, y: 0.25, width: 0, height: 0 });

    const page = await renderEdit(await createTestImage(), { quad, perspectiveCorrection: true });

    expect([page.widthPx, page.heightPx]).toEqual([1, 1]);
  });
});

describe('Straighten', () => {
  test('restores the aspect ratio of a 1:3 receipt photographed at 30° within 5%', async () => {
    const { photo, quad } = await photographReceipt();

    const page = await renderEdit(photo, { quad, perspectiveCorrection: true });

    expect(Math.abs(page.heightPx / page.widthPx / 3 - 1)).toBeLessThan(0.05);
  });

  test('undoes the foreshortening, so that the middle of the page is in the middle', async () => {
    const { photo, quad } = await photographReceipt();

    const page = await renderEdit(photo, { quad, perspectiveCorrection: true });

    expectColorAt(page, 0.25, 0.47, RED);
    expectColorAt(page, 0.25, 0.53, BLUE);
  });

  test.each(ROTATED_QUADRANTS)('fills the page, rotated by %i°', async (rotation, colors) => {
    const { photo, quad } = await photographReceipt();

    const page = await renderEdit(photo, { quad, perspectiveCorrection: true, rotation });

    expectQuadrantColors(page, colors);
  });
});

describe('size', () => {
  test('shrinks the page to maxLongEdgePx', async () => {
    const page = await renderEdit(await createTestImage(), { filter: 'document' }, 100);

    expect([page.widthPx, page.heightPx]).toEqual([100, 75]);
  });

  test('averages fine lines when it shrinks, without aliasing', async () => {
    const stripes = `<rect width="90" height="90" fill="white"/>
      <line x2="90" y1="45" y2="45" stroke="black" stroke-width="90" stroke-dasharray="1"/>`;

    const page = await renderEdit(await drawPhoto(90, 90, stripes), {}, 10);

    expectColorAt(page, 0.45, 0.5, [128, 128, 128]);
  });
});

test('rejects a source that is not an image and writes nothing', async () => {
  const services = await createNodeServices();
  const source = await writeStoredFile(services, Uint8Array.of(1, 2, 3), 'jpg');

  const rendering = renderEditedPage(services, {
    source,
    destination: 'cache/page.jpg',
    edit: { quad: FULL_QUAD, perspectiveCorrection: false, rotation: 0, filter: 'bw' },
    maxLongEdgePx: 100,
  });

  await expect(rendering).rejects.toThrow('cannot decode');
  expect(await listStoredFiles(services)).toEqual([source]);
});

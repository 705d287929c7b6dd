import sharp from 'sharp';
import { getDistance, scaleCorners } from '@/core/polygon';
import { detectPage } from '@/scanning/detection/detectPage';
import type { Quad } from '@/scanning/pageEdit';
import { getIntersectionOverUnion } from '../../../../dev/detection/getIntersectionOverUnion';
import { createNodeServices } from '../../../../dev/node/createNodeServices';
import { generateScene, SCENE_KINDS } from '../../../../dev/scenes/generateScene';
import { drawPhoto } from '../../support/editedPages';
import { writeStoredFile } from '../../support/files';
import { createTestImage, WHITE } from '../../support/images';

const SEED = 1;
const KINDS_WITHOUT_CROP = ['noPage', 'fillingFrame'] as const;
const KINDS_WITH_PAGE = SCENE_KINDS.filter(
  kind => !KINDS_WITHOUT_CROP.some(other => other === kind),
);

async function detectInPhoto(photo: Uint8Array): Promise<Quad | undefined> {
  const services = await createNodeServices();
  return detectPage(services, await writeStoredFile(services, photo, 'jpg'));
}

test.each(KINDS_WITH_PAGE)('finds the page in a generated scene: %s', async kind => {
  const scene = await generateScene(kind, SEED);

  const quad = await detectInPhoto(scene.jpeg);

  expect(getIntersectionOverUnion(scaleCorners(quad!, scene), scene.corners!)).toBeGreaterThan(0.9);
});

test.each(KINDS_WITHOUT_CROP)('resolves undefined for a generated scene: %s', async kind => {
  const scene = await generateScene(kind, SEED);

  expect(await detectInPhoto(scene.jpeg)).toBeUndefined();
});

test.each([0, 90, 180, 270])(
  'places corners within 3 px, clockwise from the top left, at %i°',
  async degrees => {
    // A quarter turn maps these corners onto each other; only the print moves.
    const expectedCorners = [
      { x: 200, y: 150 },
      { x: 810, y: 200 },
      { x: 760, y: 810 },
      { x: 150, y: 760 },
    ];
    const points = expectedCorners.map(({ x, y }) => `${x},${y}`).join(' ');
    const photo = await drawPhoto(
      960,
      960,
      `<rect width="960" height="960" fill="#654"/><polygon points="${points}" fill="#eee"/>
    <rect x="300" y="280" width="360" height="6"/>`,
    );

    const quad = await detectInPhoto(await sharp(photo).rotate(degrees).toBuffer());

    scaleCorners(quad!, { width: 960, height: 960 }).forEach((corner, index) =>
      expect(getDistance(corner, expectedCorners[index])).toBeLessThan(3),
    );
  },
);

test('takes the page and not the picture on it', async () => {
  const photo = await drawPhoto(
    300,
    400,
    `<rect width="300" height="400" fill="#bbb"/>
    <rect x="30" y="30" width="240" height="340" fill="#ddd"/>
    <rect x="70" y="100" width="160" height="200" fill="#c31"/>`,
  );

  const quad = await detectInPhoto(photo);

  expect(quad![0].x).toBeCloseTo(0.1, 1);
});

test.each([
  [400, 300],
  [1, 1],
  [2000, 3],
])('resolves undefined for a blank image of %i × %i', async (widthPx, heightPx) => {
  const photo = await createTestImage({ widthPx, heightPx, color: WHITE });

  expect(await detectInPhoto(photo)).toBeUndefined();
});

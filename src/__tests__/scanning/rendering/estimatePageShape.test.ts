import fc from 'fast-check';
import { estimatePageShape } from '@/scanning/rendering/estimatePageShape';
import {
  createProjection,
  projectCorners,
  type PagePose,
} from '../../../../dev/scenes/projectPage';

const IMAGE_SIZE = { width: 3000, height: 4000 };
/** The focal length in pixels of a lens of 1 mm on 35 mm film, whose diagonal is 43.3 mm. */
const PIXELS_PER_MM = 5000 / 43.3;

function getAspectRatioError(changes: Partial<PagePose>): number {
  const pose = {
    aspectRatio: 210 / 297,
    heightPx: 2200,
    center: { x: 1500, y: 2000 },
    rollDegrees: 0,
    pitchDegrees: 0,
    yawDegrees: 0,
    focalLengthPx: 26 * PIXELS_PER_MM,
    curl: 0,
    ...changes,
  };
  const corners = projectCorners(createProjection(pose, IMAGE_SIZE));
  return Math.abs(estimatePageShape(corners, IMAGE_SIZE).aspectRatio / pose.aspectRatio - 1);
}

test('is exact for a page that faces the camera', () => {
  expect(getAspectRatioError({ rollDegrees: 20 })).toBeCloseTo(0);
});

test('is within 5% for any tilt up to 30° with a main camera of 24 to 32 mm', () => {
  const poses = fc.record({
    aspectRatio: fc.constantFrom(1 / 3, 210 / 297, 85.6 / 54),
    rollDegrees: fc.integer({ min: -45, max: 45 }),
    pitchDegrees: fc.integer({ min: -30, max: 30 }),
    yawDegrees: fc.integer({ min: -15, max: 15 }),
    focalLengthPx: fc.integer({ min: 24, max: 32 }).map(lengthMm => lengthMm * PIXELS_PER_MM),
  });

  fc.assert(
    fc.property(poses, pose => getAspectRatioError(pose) < 0.05),
    { seed: 1 },
  );
});

test('recovers the focal length of a telephoto lens when both pairs of sides converge', () => {
  const pose = { pitchDegrees: 40, rollDegrees: 25, focalLengthPx: 52 * PIXELS_PER_MM };

  expect(getAspectRatioError(pose)).toBeLessThan(0.05);
});

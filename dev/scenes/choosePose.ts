import type { Size } from '@/core/geometry';
import { getBoundingBox } from '@/core/polygon';
import { createProjection, projectCorners, type PagePose } from './projectPage';
import type { SeededRandom } from './SeededRandom';

/**
 * Returns a handheld view of a page. `coverage` is the share of the photo's width or height that
 * the page takes, whichever is larger; above 1 the page runs out of the photo.
 */
export function choosePose(
  random: SeededRandom,
  size: Size,
  { aspectRatio, coverage }: { aspectRatio: number; coverage: number },
): PagePose {
  const maxRollDegrees = coverage > 0.9 ? 3 : random.pickItem([4, 12, 40]);
  const maxPitchDegrees = coverage > 0.9 ? 10 : 35;
  const trialPose = {
    aspectRatio,
    heightPx: coverage * Math.min(size.height, size.width / aspectRatio),
    center: { x: size.width / 2, y: size.height / 2 },
    rollDegrees: random.getNumber(-maxRollDegrees, maxRollDegrees),
    pitchDegrees: random.getNumber(-5, maxPitchDegrees),
    yawDegrees: random.getNumber(-10, 10),
    focalLengthPx: random.getNumber(0.7, 1) * Math.max(size.width, size.height),
    curl: random.pickItem([0, 0, 0.01, 0.025]),
  };
  const bounds = getBoundingBox(projectCorners(createProjection(trialPose, size)));
  const scale = coverage / Math.max(bounds.width / size.width, bounds.height / size.height);
  const getCenter = (extent: number, start: number, length: number): number =>
    extent / 2 +
    scale * (extent / 2 - start - length / 2) +
    random.getNumber(-0.35, 0.35) * (extent - scale * length);
  return {
    ...trialPose,
    heightPx: scale * trialPose.heightPx,
    center: {
      x: getCenter(size.width, bounds.x, bounds.width),
      y: getCenter(size.height, bounds.y, bounds.height),
    },
  };
}

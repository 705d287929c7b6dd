import { getRectCorners } from '@/core/polygon';
import { getIntersectionOverUnion } from '../../../../dev/detection/getIntersectionOverUnion';

test.each([
  [0, 1],
  [1, 1 / 3],
  [3, 0],
])('two squares of side 2 that are %d apart have an IoU of %d', (x, expectedIou) => {
  const square = { x: 0, y: 0, width: 2, height: 2 };

  const iou = getIntersectionOverUnion(getRectCorners(square), getRectCorners({ ...square, x }));

  expect(iou).toBeCloseTo(expectedIou);
});

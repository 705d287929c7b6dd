import { FULL_QUAD, type Quad } from '@/scanning/pageEdit';
import { isQuadSkewed } from '@/scanning/rendering/isQuadSkewed';

const SQUARE_SIZE = { widthPx: 1000, heightPx: 1000 };

function lowerTopLeft(y: number): Quad {
  return [{ x: 0, y }, FULL_QUAD[1], FULL_QUAD[2], FULL_QUAD[3]];
}

test('a side within 2° of an axis is not skewed', () => {
  expect(isQuadSkewed(lowerTopLeft(0.03), SQUARE_SIZE)).toBe(false);
});

test('one side beyond 2° is skewed', () => {
  expect(isQuadSkewed(lowerTopLeft(0.04), SQUARE_SIZE)).toBe(true);
});

test('the angle is measured in pixels, not in normalised coordinates', () => {
  expect(isQuadSkewed(lowerTopLeft(0.03), { widthPx: 1000, heightPx: 2000 })).toBe(true);
});

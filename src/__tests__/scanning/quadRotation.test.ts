import type { Quad } from '@/scanning/pageEdit';
import { rotateQuad, unrotateQuad } from '@/scanning/quadRotation';

const TOP_STRIP: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 0.25 },
  { x: 0, y: 0.25 },
];

describe('rotateQuad', () => {
  it('turns the top strip into the right strip at 90°', () => {
    expect(rotateQuad(TOP_STRIP, 90)).toEqual([
      { x: 0.75, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
      { x: 0.75, y: 1 },
    ]);
  });

  it.each([0, 90, 180, 270] as const)('is undone by unrotateQuad at %i°', rotation => {
    expect(unrotateQuad(rotateQuad(TOP_STRIP, rotation), rotation)).toEqual(TOP_STRIP);
  });
});

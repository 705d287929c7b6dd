import fc from 'fast-check';
import { FULL_QUAD, type Quad } from '@/scanning/pageEdit';
import {
  findNearestHandle,
  getHandlePoint,
  isQuadConvex,
  moveHandle,
} from '@/scanning/quadHandles';

const TOP_LEFT_CORNER = { type: 'corner', index: 0 } as const;
const TOP_EDGE = { type: 'edge', index: 0 } as const;
const TRAPEZOID: Quad = [
  { x: 0.25, y: 0 },
  { x: 0.75, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

describe('moveHandle', () => {
  it('moves one corner by the offset', () => {
    const quad = moveHandle(FULL_QUAD, TOP_LEFT_CORNER, { x: 0.25, y: 0.125 });

    expect(quad).toEqual([{ x: 0.25, y: 0.125 }, ...FULL_QUAD.slice(1)]);
  });

  it('slides a corner along the border when the drag leaves the image', () => {
    const quad = moveHandle(FULL_QUAD, TOP_LEFT_CORNER, { x: -3, y: 0.25 });

    expect(quad[0]).toEqual({ x: 0, y: 0.25 });
  });

  it('stops a corner just before the diagonal of its neighbours', () => {
    const [corner] = moveHandle(FULL_QUAD, TOP_LEFT_CORNER, { x: 0.9, y: 0.9 });

    expect(corner.x).toBeGreaterThan(0.45);
    expect(corner.x).toBeLessThan(0.5);
  });

  it('slides the corners of an edge along the adjacent edges', () => {
    const quad = moveHandle(TRAPEZOID, TOP_EDGE, { x: 0.3, y: 0.5 });

    expect(quad.slice(0, 2)).toEqual([
      { x: 0.125, y: 0.5 },
      { x: 0.875, y: 0.5 },
    ]);
  });

  it('keeps the quad convex and inside the image through any drags', () => {
    const distance = fc.double({ min: -2, max: 2, noNaN: true });
    const drag = fc.record({
      handle: fc.record({
        type: fc.constantFrom('corner' as const, 'edge' as const),
        index: fc.integer({ min: 0, max: 3 }),
      }),
      offset: fc.record({ x: distance, y: distance }),
    });

    fc.assert(
      fc.property(fc.array(drag, { maxLength: 30 }), drags => {
        const quad = drags.reduce(
          (current, { handle, offset }) => moveHandle(current, handle, offset),
          FULL_QUAD,
        );
        const coordinates = quad.flatMap(({ x, y }) => [x, y]);
        expect(isQuadConvex(quad)).toBe(true);
        expect(coordinates.every(value => value >= 0 && value <= 1)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('isQuadConvex', () => {
  it('rejects crossed edges', () => {
    expect(isQuadConvex([FULL_QUAD[0], FULL_QUAD[2], FULL_QUAD[1], FULL_QUAD[3]])).toBe(false);
  });

  it('rejects two corners at one point', () => {
    expect(isQuadConvex([FULL_QUAD[0], FULL_QUAD[0], FULL_QUAD[2], FULL_QUAD[3]])).toBe(false);
  });
});

describe('getHandlePoint', () => {
  it('puts the last edge handle between the last corner and the first', () => {
    expect(getHandlePoint(FULL_QUAD, { type: 'edge', index: 3 })).toEqual({ x: 0, y: 0.5 });
  });
});

describe('findNearestHandle', () => {
  const IMAGE_SIZE = { width: 100, height: 200 };

  it('picks the nearer of two handles in range', () => {
    expect(findNearestHandle(FULL_QUAD, IMAGE_SIZE, { x: 30, y: 0 }, 44)).toEqual(TOP_EDGE);
  });

  it('picks none for a touch far from every handle', () => {
    expect(findNearestHandle(FULL_QUAD, IMAGE_SIZE, { x: 50, y: 100 }, 44)).toBeUndefined();
  });
});

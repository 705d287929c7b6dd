import { convertMmToPt } from '@/core/geometry';
import { getCardPrintSize } from '@/scanning/idCard';

const LONG_EDGE_PT = convertMmToPt(85.6);
const SHORT_EDGE_PT = convertMmToPt(54);

describe('getCardPrintSize', () => {
  it('gives a slightly imprecise crop the exact size of a card', () => {
    expect(getCardPrintSize({ width: 1500, height: 1000 })).toEqual({
      width: LONG_EDGE_PT,
      height: SHORT_EDGE_PT,
    });
  });

  it('keeps an upright card upright', () => {
    expect(getCardPrintSize({ width: 540, height: 856 })).toEqual({
      width: SHORT_EDGE_PT,
      height: LONG_EDGE_PT,
    });
  });

  it('does not distort an uncropped 4:3 photo', () => {
    const { width, height } = getCardPrintSize({ width: 4000, height: 3000 });

    expect(width / height).toBeCloseTo(4 / 3);
  });
});

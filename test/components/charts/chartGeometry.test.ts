import fc from 'fast-check';

import {
  createAreaPath,
  createBars,
  createLinePath,
  createPoints,
  getValueRange,
} from '@/components/charts/chartGeometry';

const PLOT_AREA = { x: 10, y: 5, width: 100, height: 40 };
const PERCENT_RANGE = { min: 0, max: 100 };

describe('getValueRange', () => {
  it('ignores buckets without data', () => {
    expect(getValueRange([72, null, 68])).toEqual({ min: 68, max: 72 });
  });
});

describe('createPoints', () => {
  it('omits a null and keeps the other points at their buckets', () => {
    expect(createPoints([100, null, 50], PERCENT_RANGE, PLOT_AREA)).toEqual([
      { x: 10, y: 5 },
      { x: 110, y: 25 },
    ]);
  });

  it('centers a point vertically when the axis range has zero length', () => {
    expect(createPoints([null, 71], { min: 71, max: 71 }, PLOT_AREA)).toEqual([{ x: 110, y: 25 }]);
  });
});

describe('createBars', () => {
  it('creates no bar for a null and a minimal bar for a zero', () => {
    expect(createBars([8, null, 0], 8, PLOT_AREA)).toMatchObject([
      { bucketIndex: 0, y: 5, height: 40 },
      { bucketIndex: 2, y: 43, height: 2 },
    ]);
  });

  it('creates minimal bars when every value is zero', () => {
    expect(createBars([0, 0], 0, PLOT_AREA)).toMatchObject([{ height: 2 }, { height: 2 }]);
  });
});

describe('createLinePath', () => {
  it('keeps every control point inside the plot area for any values', () => {
    const valuesArbitrary = fc.array(fc.integer({ min: -50, max: 150 }), { minLength: 2 });

    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const path = createLinePath(createPoints(values, PERCENT_RANGE, PLOT_AREA));
        const coordinates = path.slice(1).split(/[CL,]/).map(Number);
        const yCoordinates = coordinates.filter((_, index) => index % 2 === 1);

        expect(Math.min(...yCoordinates)).toBeGreaterThanOrEqual(5);
        expect(Math.max(...yCoordinates)).toBeLessThanOrEqual(45);
      }),
      { seed: 1 },
    );
  });
});

describe('createAreaPath', () => {
  it('closes the path along the baseline', () => {
    const points = [
      { x: 0, y: 5 },
      { x: 20, y: 10 },
    ];

    expect(createAreaPath(points, 40)).toBe('M0,5L20,10L20,40L0,40Z');
  });
});

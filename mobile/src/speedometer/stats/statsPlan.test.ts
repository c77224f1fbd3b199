import * as fc from 'fast-check';
import { getLayoutPair, LAYOUT_PAIRS } from '../layouts/layouts';
import { planStats } from './statsPlan';

const DASHBOARD = getLayoutPair('dashboard');

it.each([
  [DASHBOARD.portrait, { width: 390, height: 460 }],
  [DASHBOARD.landscape, { width: 529, height: 321 }],
])('shows all eight Dashboard stats inside the safe area of a 390x844 phone', (layout, size) => {
  expect(planStats(layout, size, 1).rows.flat()).toHaveLength(8);
});

it('omits the last stats on a small display', () => {
  const { rows } = planStats(DASHBOARD.portrait, { width: 320, height: 260 }, 1);

  expect(rows).toEqual([
    ['distance', 'stopwatch'],
    ['odometer', 'averageSpeed'],
  ]);
});

it('follows the system font scale where there is room', () => {
  const layout = getLayoutPair('digital').landscape;

  expect(planStats(layout, { width: 620, height: 340 }, 1.3).textScale).toBe(1.3);
});

it('always leaves the speed half of the display, and the stats a 48 dp target', () => {
  const layouts = LAYOUT_PAIRS.flatMap(Object.values).filter((layout) => !layout.isHud);
  const sizes = fc.record({
    width: fc.integer({ min: 320, max: 1300 }),
    height: fc.integer({ min: 160, max: 1300 }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...layouts),
      sizes,
      fc.constantFrom(0.8, 1, 1.3),
      (layout, size, fontScale) => {
        const { width, height } = planStats(layout, size, fontScale);

        expect(width * height).toBeLessThanOrEqual((size.width * size.height) / 2);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

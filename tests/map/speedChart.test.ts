import { computeSpeedAxis } from '@waymeter/mobile/src/tripDetail/chartScales';
import { buildSpeedSeries, findNearestIndex } from '@waymeter/mobile/src/tripDetail/speedSeries';
import { getSpeedUnit } from '@waymeter/mobile/src/units/units';
import { createPoints, START_T } from '../support/testPoints';

describe('buildSpeedSeries', () => {
  it('is empty without points', () => {
    expect(buildSpeedSeries([])).toEqual({ times: [], lines: [] });
  });

  it.each([601, 36_000])('reduces %i noisy points to at most 600 vertices', (pointCount) => {
    const points = createPoints(pointCount, (index) => ({ speedMs: 10 + Math.sin(index ** 2) }));
    expect(buildSpeedSeries(points).lines.flat().length).toBeLessThanOrEqual(600);
  });

  it.each([
    ['peak', 40],
    ['stop', 0],
  ])('keeps a %s of one second in ten hours', (_name, speedMs) => {
    const points = createPoints(36_000, (index) => (index === 12_345 ? { speedMs } : {}));
    expect(buildSpeedSeries(points).lines.flat()).toContainEqual(points[12_345]);
  });

  it.each([30, 36_000])('breaks a line of %i points between segments', (pointCount) => {
    const points = createPoints(pointCount, (index) => ({
      segmentIndex: index < pointCount / 2 ? 0 : 1,
    }));
    expect(buildSpeedSeries(points).lines).toHaveLength(2);
  });

  it.each([30, 36_000])('omits the points without a speed among %i', (pointCount) => {
    const points = createPoints(pointCount, (index) => {
      const segmentIndex = Math.floor((3 * index) / pointCount);
      return { segmentIndex, speedMs: 0, accuracyM: segmentIndex === 1 ? 80 : 4 };
    });
    expect(buildSpeedSeries(points).lines.map(([vertex]) => vertex.segmentIndex)).toEqual([0, 2]);
  });

  it('continues in time where the clock was set back', () => {
    const offsetsS = [0, 1, -3598, -3597];
    const points = createPoints(4, (index) => ({ t: START_T + offsetsS[index] * 1000 }));
    expect(buildSpeedSeries(points).times.map((t) => t - START_T)).toEqual([0, 1000, 2000, 3000]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-5, 0],
    [14, 1],
    [16, 2],
    [70, 3],
    [500, 3],
  ])('maps time %i to index %i', (t, expectedIndex) => {
    expect(findNearestIndex([0, 10, 20, 100], t)).toBe(expectedIndex);
  });
});

describe('computeSpeedAxis', () => {
  function listTicks(speedsMs, maxSpeedMs, unit) {
    const series = buildSpeedSeries(
      createPoints(speedsMs.length, (index) => ({ speedMs: speedsMs[index] })),
    );
    return computeSpeedAxis(series, maxSpeedMs, getSpeedUnit({ unit })).ticks.map(
      ({ value }) => value,
    );
  }

  it.each([
    ['kmh', [0, 20, 40, 60]],
    ['ms', [0, 5, 10, 15]],
  ])('has round ticks in %s', (unit, expectedTicks) => {
    expect(listTicks([0, 14], 14, unit)).toEqual(expectedTicks);
  });

  it('has a top tick at or above every speed from 1 to 350 m/s', () => {
    const speedsMs = Array.from({ length: 1397 }, (_, index) => 1 + index / 4);
    expect(
      speedsMs.filter((speedMs) => listTicks([speedMs], speedMs, 'ms').at(-1) < speedMs),
    ).toEqual([]);
  });

  it('has whole ticks for a trip without movement', () => {
    expect(listTicks([0, 0], 0, 'kmh')).toEqual([0, 1, 2, 3]);
  });

  it('is not stretched by a spike that the maximum speed excludes', () => {
    expect(listTicks([10, 300, 10], 10, 'ms')).toEqual([0, 5, 10, 15]);
  });
});

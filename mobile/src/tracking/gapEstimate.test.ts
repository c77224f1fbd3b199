import type { Fix } from './fix';
import {
  addDrift,
  buildTrace,
  computeErrorPercent,
  mapRange,
  moveFix,
  removeRange,
  START_FIX,
  trackFixes,
} from './testTraces';
import { isEstimatedPoint } from './trackPoint';

const drive = buildTrace({ durationS: 600, speedMs: 25 });
const parked = buildTrace({ durationS: 600, speedMs: 0 });

function toNetworkFix(fix: Fix) {
  return { ...fix, speedMs: null, accuracyM: 100 };
}

describe('a signal gap', () => {
  it('adds an estimate instead of distance and moving time', () => {
    expect(trackFixes(removeRange(drive, 201, 320))).toMatchObject({
      distanceM: expect.closeTo(12_000, 0),
      gapDistanceM: expect.closeTo(3000, 0),
      movingS: 480,
    });
  });

  it.each([
    [10, 0],
    [11, 275],
  ])('of %d s between fixes gives an estimate of %d m', (intervalS, expectedM) => {
    expect(trackFixes(removeRange(drive, 201, 200 + intervalS)).gapDistanceM).toBeCloseTo(
      expectedM,
      0,
    );
  });

  it('counts a short step of a moving device', () => {
    const walk = buildTrace({ durationS: 60, speedMs: 1 });
    expect(trackFixes(removeRange(walk, 21, 35)).gapDistanceM).toBeCloseTo(15, 0);
  });

  it('adds nothing while parked', () => {
    expect(trackFixes(removeRange(addDrift(parked, 2), 100, 500)).totalDistanceM).toBe(0);
  });
});

describe('inaccurate fixes', () => {
  it('are not estimated when valid fixes measure the same stretch', () => {
    const fixes = mapRange(drive, 201, 210, (fix) => ({ ...fix, accuracyM: 35 }));
    expect(trackFixes(fixes)).toMatchObject({
      distanceM: expect.closeTo(15_000, 0),
      gapDistanceM: 0,
    });
  });

  it.each([50, null])('estimate a circular route when the reported speed is %p', (speedMs) => {
    const fixes = buildTrace({
      durationS: 600,
      speedMs: 50,
      getHeadingDeg: (elapsedS) => 0.6 * elapsedS,
      reported: { accuracyM: 40, speedMs },
    });
    expect(computeErrorPercent(trackFixes(addDrift(fixes, 15)).gapDistanceM, 30_000)).toBeLessThan(
      1.5,
    );
  });

  it('are stored as a segment of their own', () => {
    const { points } = trackFixes(mapRange(drive, 200, 400, toNetworkFix));
    const segments = points.map(
      (point) => `${point.segmentIndex} ${isEstimatedPoint(point) ? 'estimated' : 'valid'}`,
    );
    expect([...new Set(segments)]).toEqual(['0 valid', '1 estimated', '2 valid']);
  });

  it('keep the step from the last one to the valid fix that ends the gap', () => {
    const fixes = mapRange(drive, 200, 400, toNetworkFix).map((fix) => ({ ...fix, speedMs: null }));
    expect(trackFixes(fixes).totalDistanceM).toBeCloseTo(15_000, 0);
  });

  it('add nothing when a parked device switches between cell towers', () => {
    const withFirstTower = mapRange(parked, 100, 500, (fix) => moveFix(toNetworkFix(fix), 1500, 0));
    const withBothTowers = mapRange(withFirstTower, 200, 300, (fix) => moveFix(fix, -2000, 1200));
    expect(trackFixes(withBothTowers).totalDistanceM).toBe(0);
  });

  it('add nothing when an access point on board reports the start of the route', () => {
    const fixes = mapRange(mapRange(drive, 100, 500, toNetworkFix), 200, 400, (fix) => ({
      ...fix,
      lon: START_FIX.lon,
    }));
    expect(trackFixes(fixes).totalDistanceM).toBeCloseTo(15_000, 0);
  });

  it('add nothing when the first valid fix corrects the starting position', () => {
    const fixes = mapRange(parked, 0, 30, (fix) => moveFix(toNetworkFix(fix), 150, 0));
    expect(trackFixes(fixes).totalDistanceM).toBe(0);
  });
});

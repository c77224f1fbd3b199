import type { Fix } from './fix';
import {
  buildTrace,
  computeErrorPercent,
  mapRange,
  moveFix,
  shiftFix,
  START_FIX,
  trackFixes,
} from './testTraces';

const drive = buildTrace({ durationS: 300, speedMs: 10 });

function moveToZeroCoordinate(fix: Fix) {
  return { ...fix, lat: 0, lon: 0 };
}

describe.each([
  ['with', {}],
  ['without', { speedMs: null }],
])('position outliers on a walk %s reported speed', (_name, reported) => {
  const walk = buildTrace({ durationS: 600, speedMs: 1.4, reported });

  it.each([
    ['the first fix', 0, 1],
    ['the second fix', 1, 2],
    ['one fix', 200, 201],
    ['three fixes in a row', 200, 203],
    ['twenty fixes in a row', 200, 220],
    ['every fix of the second half', 300, 601],
    ['the last fix', 600, 601],
  ])('adds no distance for an offset of 100 m in %s', (_range, start, end) => {
    const { totalDistanceM } = trackFixes(
      mapRange(walk, start, end, (fix) => moveFix(fix, 0, 100)),
    );
    expect(computeErrorPercent(totalDistanceM, 840)).toBeLessThan(0.5);
  });
});

describe('validation', () => {
  it.each([
    [30, 600],
    [30.1, 0],
  ])('at an accuracy of %d m measures %d m of 600 m', (accuracyM, expectedM) => {
    const fixes = buildTrace({ durationS: 60, speedMs: 10, reported: { accuracyM } });
    expect(trackFixes(fixes).distanceM).toBeCloseTo(expectedM, 0);
  });

  it('adds no distance for steps above 350 m/s', () => {
    const fixes = buildTrace({ durationS: 60, speedMs: (elapsedS) => (elapsedS < 10 ? 349 : 355) });
    expect(trackFixes(fixes).totalDistanceM).toBeCloseTo(3490, 0);
  });

  it('stores no point for an outlier', () => {
    const { points } = trackFixes(mapRange(drive, 100, 101, moveToZeroCoordinate));
    expect(points.map((point) => point.t)).toEqual(
      drive.filter((_fix, index) => index !== 100).map((fix) => fix.t),
    );
  });

  it('does not follow outliers that contradict each other', () => {
    const fixes = mapRange(drive, 100, 108, (fix) =>
      moveFix(fix, 0, fix.t % 2000 === 0 ? 500 : 700),
    );
    expect(trackFixes(fixes).distanceM).toBeCloseTo(3000, 0);
  });

  it('starts a new segment where the track jumps', () => {
    const { points } = trackFixes(mapRange(drive, 100, 301, (fix) => moveFix(fix, 0, 500)));
    expect(points.map((point) => point.segmentIndex)).toEqual(
      drive.map((_fix, index) => (index < 100 ? 0 : 1)),
    );
  });
});

describe('the first fix', () => {
  it.each([5, 65])('is dropped when it is cached, at an accuracy of %d m', (accuracyM) => {
    const cachedFix = { ...shiftFix(moveFix(START_FIX, 0, 5000), -600), accuracyM };
    const { points, totalDistanceM } = trackFixes(drive);
    expect(trackFixes([cachedFix, ...drive])).toMatchObject({ points, totalDistanceM });
  });

  it.each([0, 1])('does not start the route at 0,0 when fix %d is there', (index) => {
    const { points } = trackFixes(mapRange(drive, index, index + 1, moveToZeroCoordinate));
    expect(points).toMatchObject(drive.slice(index + 1));
  });
});

import { addDrift, buildTrace, mapRange, shiftFix, trackFixes } from './testTraces';

describe.each([
  ['a drive', 25, {}],
  ['a drive without reported speed', 25, { speedMs: null }],
  ['a walk', 1.4, {}],
])('the order of fixes on %s', (_name, speedMs, reported) => {
  const fixes = buildTrace({ durationS: 600, speedMs, reported });
  const noisyFixes = addDrift(fixes, 2);
  const { points, distanceM, movingS } = trackFixes(noisyFixes);

  it('ignores a duplicate of every fix', () => {
    expect(trackFixes(noisyFixes.flatMap((fix) => [fix, fix]))).toMatchObject({
      points,
      distanceM,
      movingS,
    });
  });

  it.each([4, 15, 300])('ignores a late batch that repeats %d fixes', (fixCount) => {
    const delivered = [...noisyFixes.slice(0, 400), ...noisyFixes.slice(400 - fixCount)];
    expect(trackFixes(delivered)).toMatchObject({ points, distanceM, movingS });
  });

  it('ignores a late batch of fixes that it has not seen', () => {
    const lateFixes = noisyFixes.slice(340, 400).map((fix) => shiftFix(fix, -0.5));
    const delivered = [...noisyFixes.slice(0, 400), ...lateFixes, ...noisyFixes.slice(400)];
    expect(trackFixes(delivered)).toMatchObject({ points, distanceM, movingS });
  });

  it('keeps the distance when two fixes are swapped', () => {
    const delivered = [
      ...fixes.slice(0, 100),
      ...fixes.slice(100, 102).reverse(),
      ...fixes.slice(102),
    ];
    expect(trackFixes(delivered).distanceM).toBeCloseTo(600 * speedMs, 0);
  });

  it.each([20, 300, 3600])(
    'keeps distance and moving time when the clock is set back by %d s',
    (stepS) => {
      const result = trackFixes(mapRange(fixes, 300, 601, (fix) => shiftFix(fix, -stepS)));
      expect(result).toMatchObject({ distanceM: expect.closeTo(600 * speedMs, 0), movingS: 600 });
    },
  );

  it('adds no moving time when the clock is set forward', () => {
    expect(trackFixes(mapRange(fixes, 300, 601, (fix) => shiftFix(fix, 3600))).movingS).toBe(599);
  });

  it.each([-3600, 3600])('continues after one fix whose time is off by %d s', (offsetS) => {
    const { totalDistanceM } = trackFixes(
      mapRange(fixes, 300, 301, (fix) => shiftFix(fix, offsetS)),
    );
    expect(totalDistanceM).toBeCloseTo(600 * speedMs, -1);
  });
});

describe('a late batch that repeats exactly one lap', () => {
  it('is not mistaken for a clock step', () => {
    const laps = buildTrace({
      durationS: 300,
      speedMs: 4,
      getHeadingDeg: (elapsedS) => 3.6 * elapsedS,
    });
    const delivered = [...laps.slice(0, 200), ...laps.slice(100)];
    expect(trackFixes(delivered).distanceM).toBe(trackFixes(laps).distanceM);
  });
});

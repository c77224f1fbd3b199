import {
  addDrift,
  buildTrace,
  computeErrorPercent,
  mapRange,
  moveFix,
  trackFixes,
} from './testTraces';

/** A 400 m running track at 4 m/s: 21 s on each straight and 29 s in each bend. */
function getLapHeadingDeg(elapsedS: number) {
  return 180 * (Math.floor(elapsedS / 50) + Math.max(0, (elapsedS % 50) - 21) / 29);
}

/** Straights of 15 s joined by half turns of 5 s. */
function getHairpinHeadingDeg(elapsedS: number) {
  const turnDeg = 36 * Math.max(0, (elapsedS % 20) - 15);
  return elapsedS % 40 < 20 ? turnDeg : 180 - turnDeg;
}

/** 200 m in 25 s, then a stop of 35 s. */
function getStopAndGoSpeedMs(elapsedS: number) {
  const cycleS = elapsedS % 60;
  return Math.max(0, Math.min(10, 2 * cycleS, 2 * (25 - cycleS)));
}

describe.each([
  ['the true speed', {}],
  ['no speed', { speedMs: null }],
  ['a speed of 0', { speedMs: 0 }],
])('distance when the device reports %s', (_name, reported) => {
  it.each([
    ['a slow walk', { speedMs: 0.8 }, 480],
    ['a drive', { speedMs: 30 }, 18_000],
    ['a flight', { speedMs: 250 }, 150_000],
    ['five fixes a second', { speedMs: 10, intervalS: 0.2 }, 6000],
    ['one fix in five seconds', { speedMs: 10, intervalS: 5 }, 6000],
    ['running laps', { speedMs: 4, getHeadingDeg: getLapHeadingDeg }, 2400],
    ['hairpin bends', { speedMs: 8, getHeadingDeg: getHairpinHeadingDeg }, 4800],
    ['stop-and-go traffic', { speedMs: getStopAndGoSpeedMs }, 2000],
  ])('is within one percent for %s', (_route, options, expectedM) => {
    const { distanceM } = trackFixes(buildTrace({ durationS: 600, reported, ...options }));
    expect(computeErrorPercent(distanceM, expectedM)).toBeLessThan(1);
  });

  it('does not sum the jitter of a walk', () => {
    const fixes = addDrift(buildTrace({ durationS: 600, speedMs: 1.4, reported }), 3);
    expect(computeErrorPercent(trackFixes(fixes).distanceM, 840)).toBeLessThan(2);
  });

  it.each([5, 25, 65])('is 0 while parked with an accuracy of %d m', (accuracyM) => {
    const fixes = buildTrace({ durationS: 1200, speedMs: 0, reported: { ...reported, accuracyM } });
    expect(trackFixes(addDrift(fixes, 0.4 * accuracyM)).totalDistanceM).toBe(0);
  });
});

describe('distance', () => {
  it.each([
    ['too low', 14],
    ['too high', 26],
    ['stuck at a walking speed', 1],
  ])('follows the positions when the reported speed is %s', (_name, speedMs) => {
    const fixes = buildTrace({
      durationS: 600,
      speedMs: 20,
      getHeadingDeg: (elapsedS) => 90 + 45 * Math.sin(elapsedS / 10),
      reported: { speedMs },
    });
    expect(computeErrorPercent(trackFixes(addDrift(fixes, 3)).distanceM, 12_000)).toBeLessThan(0.5);
  });

  it('follows the reported speed when reflections scatter the positions', () => {
    const fixes = buildTrace({ durationS: 600, speedMs: 1.4, reported: { accuracyM: 20 } });
    expect(computeErrorPercent(trackFixes(addDrift(fixes, 10)).distanceM, 840)).toBeLessThan(3);
  });

  it('keeps the bends of a walk whose speed is reported too low', () => {
    const fixes = buildTrace({
      durationS: 600,
      speedMs: 1.4,
      getHeadingDeg: (elapsedS) => 3 * elapsedS,
      reported: { speedMs: 0.9 },
    });
    expect(computeErrorPercent(trackFixes(fixes).distanceM, 840)).toBeLessThan(1);
  });

  it('is 0 while parked with isolated speed readings', () => {
    const fixes = addDrift(buildTrace({ durationS: 600, speedMs: 0 }), 2).map((fix, index) => ({
      ...fix,
      speedMs: index % 10 === 0 ? 0.9 : 0.1,
    }));
    expect(trackFixes(fixes).distanceM).toBe(0);
  });

  it('is 0 when a parked position drifts 40 m in an hour', () => {
    const fixes = buildTrace({ durationS: 3600, speedMs: 40 / 3600, reported: { accuracyM: 3 } });
    expect(trackFixes(fixes).distanceM).toBe(0);
  });

  it('is 0 when a parked position is corrected in one step', () => {
    const fixes = mapRange(buildTrace({ durationS: 60, speedMs: 0 }), 30, 61, (fix) =>
      moveFix(fix, 25, 0),
    );
    expect(trackFixes(fixes).distanceM).toBe(0);
  });

  it('measures a route across the pole', () => {
    const fixes = buildTrace({ durationS: 100, speedMs: 11.12 }).map((fix, index) => ({
      ...fix,
      lat: 90 - Math.abs(index - 50) * 0.0001,
      lon: index < 50 ? 0 : 180,
    }));
    expect(trackFixes(fixes).distanceM).toBeCloseTo(1112, 0);
  });
});

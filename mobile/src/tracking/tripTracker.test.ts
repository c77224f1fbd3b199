import * as fc from 'fast-check';
import {
  addDrift,
  buildTrace,
  computeErrorPercent,
  mapRange,
  moveFix,
  shiftFix,
  trackFixes,
} from './testTraces';
import {
  createTrackerState,
  endSegment,
  getTrackTotals,
  restoreTrackerState,
  trackFix,
} from './tripTracker';

const drive = buildTrace({ durationS: 120, speedMs: 10 });

describe('trackFix', () => {
  it('measures a steady drive', () => {
    expect(getTrackTotals(trackFixes(drive).state)).toEqual({
      distanceM: expect.closeTo(1200),
      gapDistanceM: 0,
      maxSpeedMs: 10,
      movingS: 120,
    });
  });

  it('returns a point for every valid fix, idle ones included', () => {
    const fixes = buildTrace({ durationS: 10, speedMs: 0 });
    expect(trackFixes(fixes).points).toEqual(fixes.map((fix) => ({ ...fix, segmentIndex: 0 })));
  });

  it.each([
    [0.49, 0],
    [0.5, 60],
  ])('at %d m/s counts %d s of 60 s as moving', (speedMs, expectedS) => {
    expect(trackFixes(buildTrace({ durationS: 60, speedMs })).movingS).toBe(expectedS);
  });

  it.each([
    ['with', {}],
    ['without', { speedMs: null }],
  ])(
    'reproduces the distance from the stored points of a drive %s reported speed',
    (_name, reported) => {
      const fixes = buildTrace({
        durationS: 900,
        speedMs: (elapsedS) => Math.max(0, 10 + 15 * Math.sin(elapsedS / 20)),
        getHeadingDeg: (elapsedS) => 2 * elapsedS,
        reported,
      });
      const { points, distanceM } = trackFixes(addDrift(fixes, 2));
      expect(computeErrorPercent(trackFixes(points).distanceM, distanceM)).toBeLessThan(0.5);
    },
  );
});

describe('endSegment', () => {
  const pausedState = endSegment(trackFixes(drive.slice(0, 31)).state);

  it.each([2, 60])('adds nothing for a pause of %d s', (pauseS) => {
    expect(trackFixes(drive.slice(30 + pauseS), pausedState)).toMatchObject({
      distanceM: expect.closeTo(10 * (120 - pauseS)),
      gapDistanceM: 0,
      movingS: 120 - pauseS,
    });
  });

  it('starts a new segment', () => {
    expect(trackFixes(drive.slice(31), pausedState).points[0]?.segmentIndex).toBe(1);
  });

  it('ignores a repeat of the fixes before the pause', () => {
    expect(trackFixes(drive.slice(0, 31), pausedState).points).toEqual([]);
  });

  it('starts no gap at a fix that was cached during the pause', () => {
    expect(trackFixes([...drive.slice(40, 41), ...drive.slice(90)], pausedState).gapDistanceM).toBe(
      0,
    );
  });
});

describe('restoreTrackerState', () => {
  const { state, points } = trackFixes(drive.slice(0, 31));
  const totals = getTrackTotals(state);
  const restoredState = restoreTrackerState(totals, points.at(-1) ?? null);

  it('keeps the totals of a trip without points', () => {
    expect(getTrackTotals(restoreTrackerState(totals, null))).toEqual(totals);
  });

  it('continues the segment after a short downtime', () => {
    const result = trackFixes(drive.slice(35), restoredState);
    expect(result).toMatchObject({
      distanceM: expect.closeTo(1200),
      gapDistanceM: 0,
      movingS: 120,
    });
    expect(result.points[0]?.segmentIndex).toBe(0);
  });

  it('treats a long downtime as a gap', () => {
    const result = trackFixes(drive.slice(90), restoredState);
    expect(result).toMatchObject({
      distanceM: expect.closeTo(600),
      gapDistanceM: expect.closeTo(600),
      movingS: 60,
    });
    expect(result.points[0]?.segmentIndex).toBe(1);
  });

  it('does not count the estimate twice when the restart is inside a gap', () => {
    const fixes = mapRange(drive, 31, 90, (fix) => ({ ...fix, accuracyM: 100 }));
    const before = trackFixes(fixes.slice(0, 70));
    const stateInGap = restoreTrackerState(before, before.points.at(-1) ?? null);
    expect(trackFixes(fixes.slice(70), stateInGap).totalDistanceM).toBeCloseTo(1200);
  });

  it('does not count redelivered fixes twice', () => {
    expect(trackFixes(drive, restoredState).totalDistanceM).toBeCloseTo(1200);
  });
});

describe('a drive with random faults', () => {
  const parameters = { seed: 1, numRuns: 100 };
  const faultArbitrary = fc.record({
    start: fc.nat(120),
    length: fc.nat(30),
    offsetM: fc.constantFrom(0, 20, 300, 50_000),
    offsetS: fc.constantFrom(0, 0, 0, -3600, -5, 30),
    speedMs: fc.constantFrom(10, null, -1, 0, 80, NaN),
    accuracyM: fc.constantFrom(5, 25, 40, 2000, null, -1),
    headingDeg: fc.constantFrom(90, null, -1, 360),
  });
  const traceArbitrary = fc.array(faultArbitrary).map((faults) =>
    faults.reduce(
      (fixes, { start, length, offsetM, offsetS, ...reported }) =>
        mapRange(fixes, start, start + length, (fix) => ({
          ...shiftFix(moveFix(fix, 0, offsetM), offsetS),
          ...reported,
        })),
      drive,
    ),
  );

  it.each(['distanceM', 'gapDistanceM', 'maxSpeedMs', 'movingS'] as const)(
    'never decreases %s',
    (field) => {
      const property = fc.property(traceArbitrary, (fixes) => {
        let state = createTrackerState();
        const values = fixes.map((fix) => {
          state = trackFix(state, fix).state;
          return getTrackTotals(state)[field];
        });
        expect(values).toEqual(values.filter(Number.isFinite).sort((left, right) => left - right));
      });
      fc.assert(property, parameters);
    },
  );

  it('gives points whose speed and heading are in range', () => {
    const property = fc.property(traceArbitrary, (fixes) => {
      const { points } = trackFixes(fixes);
      expect(points.every(({ speedMs }) => speedMs >= 0 && speedMs <= 350)).toBe(true);
      expect(
        points.every(
          ({ headingDeg }) => headingDeg === null || (headingDeg >= 0 && headingDeg < 360),
        ),
      ).toBe(true);
    });
    fc.assert(property, parameters);
  });
});

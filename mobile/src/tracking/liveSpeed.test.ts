import type { Fix } from './fix';
import { createLiveSpeedState, updateLiveSpeed } from './liveSpeed';
import { addDrift, buildTrace, mapRange, moveFix, shiftFix, START_FIX } from './testTraces';

function applyFixes(fixes: Fix[], state = createLiveSpeedState()) {
  return fixes.reduce(updateLiveSpeed, state);
}

function listSpeedsMs(fixes: Fix[]) {
  let state = createLiveSpeedState();
  return fixes.map((fix) => {
    state = updateLiveSpeed(state, fix);
    return state.speedMs;
  });
}

describe('updateLiveSpeed', () => {
  const drive = buildTrace({ durationS: 60, speedMs: 10 });

  it('shows each reported speed without smoothing', () => {
    expect(
      listSpeedsMs(buildTrace({ durationS: 3, speedMs: (elapsedS) => 5 + 3 * elapsedS })),
    ).toEqual([5, 8, 11, 14]);
  });

  it.each([
    [0.49, 0],
    [0.5, 0.5],
  ])('shows %d m/s as %d', (speedMs, expectedMs) => {
    expect(applyFixes([{ ...START_FIX, speedMs }]).speedMs).toBe(expectedMs);
  });

  it('shows a reported speed at poor accuracy', () => {
    expect(applyFixes([{ ...START_FIX, speedMs: 40, accuracyM: 200 }]).speedMs).toBe(40);
  });

  it.each([null, -1, 0])('derives the speed when a moving device reports %p', (speedMs) => {
    expect(
      applyFixes(buildTrace({ durationS: 5, speedMs: 30, reported: { speedMs } })).speedMs,
    ).toBeCloseTo(30);
  });

  it('derives the speed for one reported 0 during a drive', () => {
    expect(
      listSpeedsMs(mapRange(drive, 30, 31, (fix) => ({ ...fix, speedMs: 0 })))[30],
    ).toBeCloseTo(10);
  });

  it('keeps a reported 0 while the position only drifts', () => {
    expect(
      Math.max(...listSpeedsMs(addDrift(buildTrace({ durationS: 1200, speedMs: 0 }), 2))),
    ).toBe(0);
  });

  it('keeps the derived speed through an outlier', () => {
    const walk = buildTrace({ durationS: 60, speedMs: 1.4, reported: { speedMs: null } });
    expect(
      listSpeedsMs(mapRange(walk, 30, 31, (fix) => moveFix(fix, 0, 100))).slice(30, 32),
    ).toEqual([expect.closeTo(1.4), expect.closeTo(1.4)]);
  });

  it('shows 0 after 10 s of inaccurate fixes without a speed', () => {
    const fixes = mapRange(drive, 31, 61, (fix) => ({ ...fix, speedMs: null, accuracyM: 65 }));
    expect(listSpeedsMs(fixes).slice(40, 42)).toEqual([10, 0]);
  });

  it.each([
    ['a duplicate', drive.slice(-1)],
    ['a repeated batch', drive],
    ['an unusable fix', [{ ...shiftFix(START_FIX, 61), lat: NaN }]],
  ])('returns the same state for %s', (_name, fixes) => {
    const state = applyFixes(drive);
    expect(applyFixes(fixes, state)).toBe(state);
  });

  it.each([60, 3600])('follows a clock that is set back by %d s', (stepS) => {
    const fixes = mapRange(drive, 60, 61, (fix) => shiftFix(fix, -stepS));
    expect(applyFixes(fixes).fix).toEqual(fixes.at(-1));
  });
});

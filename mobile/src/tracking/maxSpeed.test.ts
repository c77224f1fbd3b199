import { addDrift, buildTrace, mapRange, moveFix, trackFixes } from './testTraces';

describe('maximum speed', () => {
  const drive = buildTrace({ durationS: 60, speedMs: 10 });

  it.each([
    ['the first fix', 0, 1, 80],
    ['one fix', 30, 31, 80],
    ['one fix that a car could reach', 30, 31, 14],
    ['two fixes in a row', 30, 32, 80],
    ['the last fix', 60, 61, 80],
  ])('ignores a spike in %s', (_name, start, end, speedMs) => {
    expect(trackFixes(mapRange(drive, start, end, (fix) => ({ ...fix, speedMs }))).maxSpeedMs).toBe(
      10,
    );
  });

  it('keeps a real peak of 5 s', () => {
    const fixes = buildTrace({
      durationS: 60,
      speedMs: (elapsedS) => (elapsedS >= 30 && elapsedS < 35 ? 15 : 10),
    });
    expect(trackFixes(fixes).maxSpeedMs).toBe(15);
  });

  it('keeps the top of a gradual rise and fall', () => {
    const fixes = buildTrace({
      durationS: 20,
      speedMs: (elapsedS) => 30 - Math.abs(elapsedS - 10),
    });
    expect(trackFixes(fixes).maxSpeedMs).toBe(30);
  });

  it.each([null, -1, 0])('is derived when the device reports %p', (speedMs) => {
    const fixes = buildTrace({ durationS: 60, speedMs: 14, reported: { speedMs } });
    expect(trackFixes(fixes).maxSpeedMs).toBeCloseTo(14);
  });

  it('ignores a position spike when the speed is derived', () => {
    const walk = buildTrace({ durationS: 60, speedMs: 1.4, reported: { speedMs: null } });
    expect(trackFixes(mapRange(walk, 30, 31, (fix) => moveFix(fix, 0, 9))).maxSpeedMs).toBeCloseTo(
      1.4,
    );
  });

  it.each([null, 0, 0.4])('is 0 while parked when the device reports %p', (speedMs) => {
    const fixes = buildTrace({ durationS: 600, speedMs: 0, reported: { speedMs } });
    expect(trackFixes(addDrift(fixes, 2)).maxSpeedMs).toBe(0);
  });

  it('is measured from fixes that are a minute apart', () => {
    expect(trackFixes(buildTrace({ durationS: 600, speedMs: 230, intervalS: 60 })).maxSpeedMs).toBe(
      230,
    );
  });
});

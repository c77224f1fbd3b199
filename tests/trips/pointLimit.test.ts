import { countStoredPoints, MAX_POINT_COUNT } from '@waymeter/mobile/src/trips/pointLimit';
import { collectFixes, launchRuntime } from '../support/testPhone';

it.each([
  [36_000, 36_000],
  [36_001, 18_001],
  [72_000, 36_000],
  [72_001, 18_001],
])('of %d tracked points, stores %d', (trackedCount, expectedCount) => {
  expect(countStoredPoints(trackedCount)).toBe(expectedCount);
});

describe('a trip that passes the limit by 100 fixes', () => {
  let trip;
  let points;

  beforeAll(async () => {
    const app = await launchRuntime();
    await app.recorder.startTrip();
    await app.recorder.handleFixes(
      collectFixes(app.phone, { speedMs: 10, durationS: MAX_POINT_COUNT }),
    );
    await app.simulateDrive({ speedMs: 10, durationS: 100 });
    trip = await app.recorder.stopTrip();
    points = await app.trips.listPoints(trip.id);
  });

  it('keeps every second point, before and after the limit', () => {
    const intervalsMs = points.slice(1).map((point, index) => point.t - points[index].t);

    expect(new Set(intervalsMs)).toEqual(new Set([2000]));
  });

  it('reports the number of stored points', () => {
    expect([trip.pointCount, points.length]).toEqual([18_050, 18_050]);
  });

  it('computes its statistics from every fix', () => {
    expect(trip.movingS).toBe(36_099);
  });
});

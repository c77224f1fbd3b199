import type { Core } from '@waymeter/mobile/src/runtime/core';
import { upsertRow } from '@waymeter/mobile/src/storage/recordTable';
import { insertPoints } from '@waymeter/mobile/src/trips/pointTable';
import type { SequencedPoint } from '@waymeter/mobile/src/trips/track';
import type { Trip } from '@waymeter/mobile/src/trips/trip';
import { TRIP_TABLE } from '@waymeter/mobile/src/trips/tripRepository';

/** Stores `points` as a finished trip without recording it. Its totals are those of 10 m/s. */
export async function storeTrip(
  { database, services }: Core,
  points: SequencedPoint[],
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const startT = points[0]?.t ?? services.clock.now();
  const trip: Trip = {
    id: services.createUuid(),
    name: 'Coast road',
    state: 'finished',
    startedAt: new Date(startT).toISOString(),
    endedAt: new Date(points.at(-1)?.t ?? startT).toISOString(),
    distanceM: points.length * 10,
    gapDistanceM: 0,
    maxSpeedMs: 10,
    avgSpeedMs: 10,
    movingAvgMs: 10,
    movingS: points.length,
    idleS: 0,
    pausedS: 0,
    pointCount: points.length,
    ...overrides,
  };
  await database.write(async (sql) => {
    await upsertRow(sql, TRIP_TABLE, trip);
    await insertPoints(sql, trip.id, points);
  });
  return trip;
}

import { upsertRow } from '@waymeter/mobile/src/storage/recordTable';
import { insertPoints } from '@waymeter/mobile/src/trips/pointTable';
import { TRIP_TABLE } from '@waymeter/mobile/src/trips/tripRepository';
import { randomUUID } from 'node:crypto';

export const START_T = Date.parse('2027-01-08T17:21:00Z');
/** Degrees of latitude, or of longitude at the equator, in one metre. */
export const DEGREES_PER_METRE = 1 / 111_195.08;

/** One point a second, eastwards along the equator at 10 m/s, with the fields of `getOverrides`. */
export function createPoints(pointCount, getOverrides = () => ({})) {
  return Array.from({ length: pointCount }, (_, index) => ({
    sequence: index,
    t: START_T + index * 1000,
    lat: 0,
    lon: index * 10 * DEGREES_PER_METRE,
    altM: 24,
    speedMs: 10,
    accuracyM: 4,
    headingDeg: 90,
    segmentIndex: 0,
    ...getOverrides(index),
  }));
}

/** Stores `points` as a finished trip, without the recorder, and returns the trip. */
export async function storeTrip({ database }, points, overrides = {}) {
  const trip = {
    id: randomUUID(),
    name: 'Coast road',
    state: 'finished',
    startedAt: new Date(START_T).toISOString(),
    endedAt: new Date(points.at(-1)?.t ?? START_T).toISOString(),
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

export function listCoordinates(lines) {
  return lines.flatMap((line) => line.coordinates);
}

import { upsertRow } from '@waymeter/mobile/src/storage/recordTable';
import { insertPoints } from '@waymeter/mobile/src/trips/pointTable';
import { TRIP_TABLE } from '@waymeter/mobile/src/trips/tripRepository';
import { randomUUID } from 'node:crypto';

const MAX_RECORD_COUNT = 1000;

function createRecordFields({ phone }) {
  const startedAt = new Date(phone.clock.now()).toISOString();
  return { id: randomUUID(), state: 'finished', startedAt, endedAt: startedAt };
}

/** Stores a finished trip without recording it, and announces it as Stop does. */
export async function addTrip(app, { pointCount = 3, name = 'Trip' } = {}) {
  const trip = {
    ...createRecordFields(app),
    name,
    distanceM: pointCount * 10,
    gapDistanceM: 0,
    maxSpeedMs: 10,
    avgSpeedMs: 10,
    movingAvgMs: 10,
    movingS: pointCount,
    idleS: 0,
    pausedS: 0,
    pointCount,
  };
  const points = Array.from({ length: pointCount }, (_, sequence) => ({
    ...app.phone.generateFix(app.phone.clock.now() + sequence * 1000, { speedMs: 10 }),
    sequence,
    segmentIndex: 0,
  }));
  await app.database.write(async (sql) => {
    await upsertRow(sql, TRIP_TABLE, trip);
    await insertPoints(sql, trip.id, points);
  });
  app.events.emit('historyChanged');
  return trip;
}

export async function addWalk(app) {
  const totals = { steps: 1000, distanceM: 750, kcal: 35, elapsedS: 600, maxSpeedMs: 1.5 };
  const walk = { ...createRecordFields(app), ...totals };
  await app.walks.saveWalk(walk);
  return walk;
}

export function listTrips(app) {
  return app.trips.listPage(null, MAX_RECORD_COUNT);
}

/** Returns every visible trip, with its points, and every walk. */
export async function readHistory(app) {
  const trips = await Promise.all(
    (await listTrips(app)).map(async (trip) => ({
      ...trip,
      points: await app.trips.listPoints(trip.id),
    })),
  );
  return { trips, walks: await app.walks.listPage(null, MAX_RECORD_COUNT) };
}

/** Returns the sorted names of the trips that the server holds for the signed-in account. */
export async function listServerTripNames({ backup }) {
  const { changes } = await backup.callApi((client) =>
    client.GET('/api/v1/changes', { params: { query: { limit: 500 } } }),
  );
  return changes.flatMap(({ trip }) => (trip ? [trip.name] : [])).sort();
}

export async function countRows({ database }, table) {
  const query = `SELECT COUNT(*) AS rowCount FROM ${table}`;
  return (await database.read((sql) => sql.getFirstAsync(query, []))).rowCount;
}

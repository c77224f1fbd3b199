import { storeTrip } from '@waymeter/dev/node/storeTrip';
import { randomUUID } from 'node:crypto';
import { createPoints } from './testPoints';

const MAX_RECORD_COUNT = 1000;

/** Stores a finished trip without recording it, and announces it as Stop does. */
export async function addTrip(app, { pointCount = 3, name = 'Trip' } = {}) {
  const { clock, generateFix } = app.phone;
  const points = createPoints(pointCount, (index) =>
    generateFix(clock.now() + index * 1000, { speedMs: 10 }),
  );
  const trip = await storeTrip(app, points, { name });
  app.events.emit('historyChanged');
  return trip;
}

export async function addWalk(app) {
  const startedAt = new Date(app.phone.clock.now()).toISOString();
  const totals = { steps: 1000, distanceM: 750, kcal: 35, elapsedS: 600, maxSpeedMs: 1.5 };
  const walk = { id: randomUUID(), state: 'finished', startedAt, endedAt: startedAt, ...totals };
  await app.walks.saveWalks([walk]);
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

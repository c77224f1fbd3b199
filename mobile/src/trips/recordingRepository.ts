import type { SqlConnection } from '../platform/sqlConnection';
import type { Database } from '../storage/database';
import { buildSelect, upsertRow } from '../storage/recordTable';
import { computeStride } from './pointLimit';
import { downsamplePoints, insertPoints } from './pointTable';
import type { SequencedPoint, TrackCheckpoint } from './track';
import type { Trip } from './trip';
import { TRIP_TABLE } from './tripRepository';

interface TripSnapshot {
  trip: Trip;
  checkpoint: TrackCheckpoint;
}

/** A trip's new state, with the points since the previous update. */
export interface TripUpdate extends TripSnapshot {
  points: SequencedPoint[];
}

/** Stores the trip that is being recorded. */
export interface RecordingRepository {
  /** Stores totals, points and the distance counter in one transaction. */
  saveUpdates(updates: TripUpdate[]): Promise<void>;
  findUnfinishedTrip(): Promise<TripSnapshot | null>;
  getRecordedDistanceM(): Promise<number>;
}

async function selectCheckpoint(sql: SqlConnection): Promise<TrackCheckpoint | null> {
  const query = 'SELECT checkpoint_json AS json FROM trip_checkpoints';
  const row = await sql.getFirstAsync<{ json: string }>(query, []);
  return row && JSON.parse(row.json);
}

/** Adds the distance by which `trip` exceeds its stored row, so a repeated update adds nothing. */
async function advanceDistanceCounter(sql: SqlConnection, trip: Trip): Promise<void> {
  await sql.runAsync(
    `UPDATE distance_counter SET recorded_distance_m =
       recorded_distance_m + (? - (SELECT TOTAL(distance_m) FROM trips WHERE id = ?))`,
    [trip.distanceM, trip.id],
  );
}

async function selectStoredStride(sql: SqlConnection): Promise<number> {
  const checkpoint = await selectCheckpoint(sql);
  return computeStride(checkpoint?.trackedPointCount ?? 0);
}

async function savePoints(sql: SqlConnection, update: TripUpdate): Promise<void> {
  const stride = computeStride(update.checkpoint.trackedPointCount);
  if (stride > 1 && stride > (await selectStoredStride(sql))) {
    await downsamplePoints(sql, update.trip.id, stride);
  }
  const keptPoints = update.points.filter((point) => point.sequence % stride === 0);
  await insertPoints(sql, update.trip.id, keptPoints);
}

async function saveCheckpoint(sql: SqlConnection, snapshot: TripSnapshot): Promise<void> {
  const { trip, checkpoint } = snapshot;
  if (trip.state === 'finished') {
    await sql.runAsync('DELETE FROM trip_checkpoints WHERE trip_id = ?', [trip.id]);
  } else {
    await sql.runAsync('REPLACE INTO trip_checkpoints VALUES (?, ?)', [
      trip.id,
      JSON.stringify(checkpoint),
    ]);
  }
}

async function selectUnfinishedTrip(sql: SqlConnection): Promise<TripSnapshot | null> {
  const query = `${buildSelect(TRIP_TABLE)} WHERE id = (SELECT trip_id FROM trip_checkpoints)`;
  const trip = await sql.getFirstAsync<Trip>(query, []);
  const checkpoint = await selectCheckpoint(sql);
  return trip && checkpoint && { trip, checkpoint };
}

export function createRecordingRepository(database: Database): RecordingRepository {
  return {
    async saveUpdates(updates) {
      await database.write(async (sql) => {
        for (const update of updates) {
          await advanceDistanceCounter(sql, update.trip);
          await upsertRow(sql, TRIP_TABLE, update.trip);
          await savePoints(sql, update);
          await saveCheckpoint(sql, update);
        }
      });
    },
    findUnfinishedTrip: () => database.read(selectUnfinishedTrip),
    async getRecordedDistanceM() {
      const row = await database.read((sql) =>
        sql.getFirstAsync<{ recorded_distance_m: number }>('SELECT * FROM distance_counter', []),
      );
      return row?.recorded_distance_m ?? 0;
    },
  };
}

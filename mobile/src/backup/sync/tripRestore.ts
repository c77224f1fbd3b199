import type { Database } from '../../storage/database';
import { upsertRow } from '../../storage/recordTable';
import { insertPoints } from '../../trips/pointTable';
import { TRIP_TABLE } from '../../trips/tripRepository';
import type { Schemas } from '../api/apiClient';
import { downloadTrack } from '../api/trackRequests';
import type { SyncContext } from './syncContext';

/** A recording trip's write waits for at most one such transaction. */
const POINTS_PER_TRANSACTION = 500;

/** A trip whose points are still being stored. Screens read only finished trips. */
type PartialTrip = Schemas['TripSummary'] & { state: 'restoring' };

/** Deletes what an interrupted restore has left. */
export async function deletePartialTrips(database: Database): Promise<void> {
  const partialTrips = "FROM trips WHERE state = 'restoring'";
  if (await database.read((sql) => sql.getFirstAsync(`SELECT 1 ${partialTrips}`, []))) {
    await database.write((sql) => sql.runAsync(`DELETE ${partialTrips}`, []));
  }
}

/** Downloads and stores one trip. It does not change the odometer. */
export async function restoreTrip(
  { database, events, callApi, signal }: SyncContext,
  summary: Schemas['TripSummary'],
): Promise<void> {
  const points = await downloadTrack(callApi, summary);
  await deletePartialTrips(database);
  await database.write((sql) =>
    upsertRow<PartialTrip>(sql, { ...TRIP_TABLE }, { ...summary, state: 'restoring' }),
  );
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_TRANSACTION) {
    signal.throwIfAborted();
    const chunk = points
      .slice(startIndex, startIndex + POINTS_PER_TRANSACTION)
      .map((point, index) => ({ ...point, sequence: startIndex + index }));
    await database.write((sql) => insertPoints(sql, summary.id, chunk));
  }
  await database.write((sql) =>
    sql.runAsync("UPDATE trips SET state = 'finished' WHERE id = ?", [summary.id]),
  );
  events.emit('historyChanged');
}

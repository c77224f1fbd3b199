import { WALK_TABLE } from '../../pedometer/walkRepository';
import type { SqlConnection } from '../../platform/sqlConnection';
import { upsertRow, type HistoryRecord } from '../../storage/recordTable';
import { TRIP_TABLE } from '../../trips/tripRepository';
import type { Schemas } from '../api/apiClient';
import { cancelChange, isChangeQueued, queueChange, type LinkKey } from './changeQueue';
import { confirmLink, selectLink } from './recordLinks';

type FeedEntry = Schemas['ChangePage']['changes'][number];

/** History sorts dates as text, so they must all have the form of `toISOString`. */
function normalizeDates<Summary extends HistoryRecord>(summary: Summary): Summary {
  return {
    ...summary,
    startedAt: new Date(summary.startedAt).toISOString(),
    endedAt: new Date(summary.endedAt).toISOString(),
  };
}

/** The server has the record, so an upload whose response was lost need not be repeated. */
async function confirmRecord(
  sql: SqlConnection,
  key: LinkKey,
  kind: Schemas['RecordType'],
): Promise<void> {
  await confirmLink(sql, key, { kind, isDeleted: false });
  await cancelChange(sql, key, 'upload');
}

async function applyTrip(
  sql: SqlConnection,
  accountKey: number,
  trip: Schemas['TripSummary'],
): Promise<boolean> {
  const key = { accountKey, recordId: trip.id };
  const link = await selectLink(sql, key);
  if (link?.isDeleted) return false;
  await confirmRecord(sql, key, 'trip');

  const localTrip = await sql.getFirstAsync<{ name: string }>(
    "SELECT name FROM trips WHERE id = ? AND state = 'finished'",
    [trip.id],
  );
  if (!localTrip) {
    await queueChange(sql, key, 'download', JSON.stringify(normalizeDates(trip)));
    return false;
  }
  if (localTrip.name === trip.name || (await isChangeQueued(sql, key, 'rename'))) return false;
  if (link?.feedState === 'invalidated') {
    // The server has gone back to an older name.
    await queueChange(sql, key, 'rename');
    return false;
  }
  await sql.runAsync('UPDATE trips SET name = ? WHERE id = ?', [trip.name, trip.id]);
  // The update has fired the trigger that queues a rename.
  await cancelChange(sql, key, 'rename');
  return true;
}

async function applyWalk(
  sql: SqlConnection,
  accountKey: number,
  walk: Schemas['WalkSummary'],
): Promise<boolean> {
  const key = { accountKey, recordId: walk.id };
  const link = await selectLink(sql, key);
  if (link?.isDeleted) return false;
  await confirmRecord(sql, key, 'walk');
  if (link) return false;
  await upsertRow(sql, WALK_TABLE, { ...normalizeDates(walk), state: 'finished' });
  return true;
}

async function applyTombstone(
  sql: SqlConnection,
  accountKey: number,
  { recordId, recordType }: Schemas['Tombstone'],
): Promise<boolean> {
  // Without links, the trigger passes the deletion on to no account.
  await sql.runAsync(
    'DELETE FROM record_links WHERE record_id = ? AND (account_key = ? OR NOT is_deleted)',
    [recordId, accountKey],
  );
  const table = recordType === 'trip' ? TRIP_TABLE : WALK_TABLE;
  const { changes } = await sql.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [recordId]);
  await confirmLink(sql, { accountKey, recordId }, { kind: recordType, isDeleted: true });
  return changes > 0;
}

/** Resolves to whether History changed. Applying an entry twice is harmless. */
export async function applyFeedEntry(
  sql: SqlConnection,
  accountKey: number,
  entry: FeedEntry,
): Promise<boolean> {
  switch (entry.type) {
    case 'trip':
      return applyTrip(sql, accountKey, entry.trip);
    case 'walk':
      return applyWalk(sql, accountKey, entry.walk);
    case 'tombstone':
      return applyTombstone(sql, accountKey, entry);
  }
}

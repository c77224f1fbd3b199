import type { SqlConnection } from '../../platform/sqlConnection';
import type { Schemas } from '../api/apiClient';
import type { LinkKey } from './changeQueue';

export interface RecordLink {
  isDeleted: 0 | 1;
  /**
   * `confirmed` once the feed has listed the record, or its tombstone if it is deleted.
   * `invalidated` if it was confirmed before the server lost data.
   */
  feedState: 'unconfirmed' | 'confirmed' | 'invalidated';
}

export function selectLink(
  sql: SqlConnection,
  { accountKey, recordId }: LinkKey,
): Promise<RecordLink | null> {
  return sql.getFirstAsync<RecordLink>(
    `SELECT is_deleted AS isDeleted, feed_state AS feedState FROM record_links
     WHERE account_key = ? AND record_id = ?`,
    [accountKey, recordId],
  );
}

export async function confirmLink(
  sql: SqlConnection,
  { accountKey, recordId }: LinkKey,
  { kind, isDeleted }: { kind: Schemas['RecordType']; isDeleted: boolean },
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO record_links (account_key, record_id, kind, is_deleted, feed_state)
     VALUES (?, ?, ?, ?, 'confirmed') ON CONFLICT DO UPDATE SET feed_state = 'confirmed'`,
    [accountKey, recordId, kind, Number(isDeleted)],
  );
}

/** Queues each record and tombstone that the feed has not listed, unless it is already queued. */
export async function queueUnconfirmedRecords(
  sql: SqlConnection,
  accountKey: number,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO pending_changes (account_key, record_id, operation)
     SELECT account_key, record_id, IIF(is_deleted, 'delete', 'upload') FROM record_links
     WHERE account_key = ? AND feed_state IN ('unconfirmed', 'invalidated')`,
    [accountKey],
  );
}

/** Adds the finished records that belong to no account to the backup of `accountKey`. */
export async function linkUnownedRecords(sql: SqlConnection, accountKey: number): Promise<void> {
  await sql.runAsync(
    `INSERT INTO record_links (account_key, record_id, kind)
     SELECT ?, id, kind FROM (
       SELECT id, state, 'trip' AS kind FROM trips UNION ALL SELECT id, state, 'walk' FROM walks
     ) WHERE state = 'finished' AND id NOT IN (SELECT record_id FROM record_links)`,
    [accountKey],
  );
  await queueUnconfirmedRecords(sql, accountKey);
}

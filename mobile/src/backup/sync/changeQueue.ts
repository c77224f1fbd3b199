import type { SqlConnection } from '../../platform/sqlConnection';
import type { Schemas } from '../api/apiClient';
import type { ApiErrorCode } from '../api/apiError';

export interface LinkKey {
  accountKey: number;
  recordId: string;
}

type Operation = 'upload' | 'rename' | 'delete' | 'download';

export type PendingChange = { revision: number; recordId: string; kind: Schemas['RecordType'] } & (
  { operation: Exclude<Operation, 'download'> } | { operation: 'download'; summaryJson: string }
);

export interface QueueSummary {
  /** Uploads, renames and deletions that are waiting. */
  outgoingCount: number;
  downloadCount: number;
  /** Changes that the server refused. They wait for the user's Retry. */
  rejectedCount: number;
  /** The cause of one of the rejections. */
  rejectionCode: ApiErrorCode | null;
}

/** A change that has failed goes after the others, and a rename waits for its trip's upload. */
export function selectNextChange(
  sql: SqlConnection,
  accountKey: number,
): Promise<PendingChange | null> {
  return sql.getFirstAsync<PendingChange>(
    `SELECT revision, record_id AS recordId, kind, operation, summary_json AS summaryJson
     FROM pending_changes AS candidate JOIN record_links USING (account_key, record_id)
     WHERE account_key = ? AND rejection_code IS NULL AND NOT (operation = 'rename' AND EXISTS (
       SELECT 1 FROM pending_changes WHERE operation = 'upload'
         AND account_key = candidate.account_key AND record_id = candidate.record_id
     ))
     ORDER BY failure_count, priority, revision DESC LIMIT 1`,
    [accountKey],
  );
}

export async function summarizeQueue(
  sql: SqlConnection,
  accountKey: number,
): Promise<QueueSummary> {
  const summary = await sql.getFirstAsync<QueueSummary>(
    `SELECT
       COUNT(*) FILTER (WHERE rejection_code IS NULL AND operation <> 'download') AS outgoingCount,
       COUNT(*) FILTER (WHERE rejection_code IS NULL AND operation = 'download') AS downloadCount,
       COUNT(rejection_code) AS rejectedCount,
       MAX(rejection_code) AS rejectionCode
     FROM pending_changes WHERE account_key = ?`,
    [accountKey],
  );
  // An aggregate without GROUP BY always returns a row.
  return summary as QueueSummary;
}

export async function queueChange(
  sql: SqlConnection,
  { accountKey, recordId }: LinkKey,
  operation: Operation,
  summaryJson: string | null = null,
): Promise<void> {
  await sql.runAsync(
    `REPLACE INTO pending_changes (account_key, record_id, operation, summary_json)
     VALUES (?, ?, ?, ?)`,
    [accountKey, recordId, operation, summaryJson],
  );
}

export async function isChangeQueued(
  sql: SqlConnection,
  { accountKey, recordId }: LinkKey,
  operation: Operation,
): Promise<boolean> {
  const row = await sql.getFirstAsync(
    'SELECT 1 FROM pending_changes WHERE account_key = ? AND record_id = ? AND operation = ?',
    [accountKey, recordId, operation],
  );
  return row !== null;
}

export async function cancelChange(
  sql: SqlConnection,
  { accountKey, recordId }: LinkKey,
  operation: Operation,
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM pending_changes WHERE account_key = ? AND record_id = ? AND operation = ?',
    [accountKey, recordId, operation],
  );
}

/** Clears only `revision`, so a change that was made during the request stays queued. */
export async function acknowledgeChange(sql: SqlConnection, revision: number): Promise<void> {
  await sql.runAsync('DELETE FROM pending_changes WHERE revision = ?', [revision]);
}

export async function recordFailure(
  sql: SqlConnection,
  revision: number,
  rejectionCode: ApiErrorCode | null,
): Promise<void> {
  await sql.runAsync(
    `UPDATE pending_changes SET failure_count = failure_count + 1, rejection_code = ?
     WHERE revision = ?`,
    [rejectionCode, revision],
  );
}

export async function clearRejections(sql: SqlConnection, accountKey: number): Promise<void> {
  await sql.runAsync(
    `UPDATE pending_changes SET rejection_code = NULL
     WHERE account_key = ? AND rejection_code IS NOT NULL`,
    [accountKey],
  );
}

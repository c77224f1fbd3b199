import type { SqlConnection } from '../../platform/sqlConnection';
import type { Schemas } from '../api/apiClient';
import { selectAccount, updateCursor } from './accountTable';
import { clearRejections } from './changeQueue';
import { applyFeedEntry } from './feedEntries';
import type { SyncContext } from './syncContext';

/** Each entry has its own transaction, so that a recording trip never waits for a whole page. */
async function applyPage(
  { database, events, accountKey, signal }: SyncContext,
  page: Schemas['ChangePage'],
): Promise<void> {
  let hasHistoryChanged = false;
  try {
    for (const entry of page.changes) {
      signal.throwIfAborted();
      const isVisibleChange = await database.write((sql) => applyFeedEntry(sql, accountKey, entry));
      hasHistoryChanged ||= isVisibleChange;
    }
    await database.write((sql) => updateCursor(sql, accountKey, page.cursor));
  } finally {
    if (hasHistoryChanged) events.emit('historyChanged');
  }
}

/** Applies the server's changes since the stored cursor. New trips are only queued for download. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, callApi, accountKey } = context;
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await database.read((sql) => selectAccount(sql, accountKey));
    const page = await callApi((client) =>
      client.GET('/api/v1/changes', { params: { query: { cursor } } }),
    );
    await applyPage(context, page);
    hasMore = page.hasMore;
  }
}

/** Discards what the feed has confirmed, after the server has lost data. No record is deleted. */
export async function resetFeed(sql: SqlConnection, accountKey: number): Promise<void> {
  // The feed queues these downloads again if the server still has them.
  await sql.runAsync(
    `DELETE FROM record_links WHERE (account_key, record_id) IN (
       SELECT account_key, record_id FROM pending_changes
       WHERE account_key = ? AND operation = 'download'
         AND NOT EXISTS (SELECT 1 FROM trips WHERE id = record_id AND state = 'finished')
     )`,
    [accountKey],
  );
  await sql.runAsync(
    `UPDATE record_links SET feed_state = 'invalidated'
     WHERE account_key = ? AND feed_state = 'confirmed'`,
    [accountKey],
  );
  await clearRejections(sql, accountKey);
  await updateCursor(sql, accountKey, null);
}

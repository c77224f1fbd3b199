import type { Core } from '../../runtime/core';
import type { Schemas } from '../api/apiClient';
import { queueUnconfirmedRecords } from './recordLinks';

/** The records on this phone that only other accounts have. Both parameters are the account key. */
const SELECT_OTHER_ACCOUNT_RECORDS = `
  SELECT DISTINCT record_id, kind FROM record_links AS link
  WHERE account_key IN (SELECT key FROM backup_accounts WHERE key <> ?)
    AND NOT EXISTS (SELECT 1 FROM record_links WHERE account_key = ? AND record_id = link.record_id)
    AND EXISTS (
      SELECT 1 FROM trips WHERE id = link.record_id AND state = 'finished'
      UNION ALL SELECT 1 FROM walks WHERE id = link.record_id
    )`;

/** Omits a kind that has no such records. */
export function countOtherAccountRecords(
  { database }: Core,
  accountKey: number,
): Promise<{ kind: Schemas['RecordType']; recordCount: number }[]> {
  return database.read((sql) =>
    sql.getAllAsync(
      `SELECT kind, COUNT(*) AS recordCount FROM (${SELECT_OTHER_ACCOUNT_RECORDS})
       GROUP BY kind ORDER BY kind`,
      [accountKey, accountKey],
    ),
  );
}

/** Adds the other accounts' records to the backup of `accountKey`. Ask the user first. */
export async function addOtherAccountRecords(
  { database, events }: Core,
  accountKey: number,
): Promise<void> {
  await database.write(async (sql) => {
    await sql.runAsync(
      `INSERT INTO record_links (account_key, record_id, kind)
       SELECT ?, record_id, kind FROM (${SELECT_OTHER_ACCOUNT_RECORDS})`,
      [accountKey, accountKey, accountKey],
    );
    await queueUnconfirmedRecords(sql, accountKey);
  });
  events.emit('historyChanged');
}

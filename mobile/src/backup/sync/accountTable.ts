import type { SqlConnection } from '../../platform/sqlConnection';

interface AccountRow {
  /** The position in the server's change feed up to which this phone has applied it. */
  cursor: string | null;
  lastBackupAt: string | null;
}

export async function selectAccount(sql: SqlConnection, accountKey: number): Promise<AccountRow> {
  const row = await sql.getFirstAsync<AccountRow>(
    'SELECT cursor, last_backup_at AS lastBackupAt FROM backup_accounts WHERE key = ?',
    [accountKey],
  );
  return row ?? { cursor: null, lastBackupAt: null };
}

export async function updateCursor(
  sql: SqlConnection,
  accountKey: number,
  cursor: string | null,
): Promise<void> {
  await sql.runAsync('UPDATE backup_accounts SET cursor = ? WHERE key = ?', [cursor, accountKey]);
}

export async function updateLastBackup(
  sql: SqlConnection,
  accountKey: number,
  epochMs: number,
): Promise<void> {
  await sql.runAsync('UPDATE backup_accounts SET last_backup_at = ? WHERE key = ?', [
    new Date(epochMs).toISOString(),
    accountKey,
  ]);
}

import type { SqlConnection, SqlValue } from '@waymeter/mobile/src/platform/sqlConnection';
import { DatabaseSync } from 'node:sqlite';

/** Opens real SQLite with the phone's defaults, behind the interface of expo-sqlite. */
export function openNodeSqlite(path: string): SqlConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });

  // node:sqlite's rows have no prototype, so they are copied into plain objects.
  return {
    execAsync: async (sql) => database.exec(sql),
    async runAsync(sql, params) {
      const { lastInsertRowid, changes } = database.prepare(sql).run(...params);
      return { lastInsertRowId: Number(lastInsertRowid), changes: Number(changes) };
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const rows = database.prepare(sql).all(...params);
      return rows.map((row) => ({ ...row }) as Row);
    },
    async getFirstAsync<Row>(sql: string, params: SqlValue[]) {
      const row = database.prepare(sql).get(...params);
      return row ? ({ ...row } as Row) : null;
    },
    isInTransactionAsync: async () => database.isTransaction,
  };
}

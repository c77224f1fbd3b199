import type { SqlConnection, SqlValue } from '@waymeter/mobile/src/platform/sqlConnection';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

/** Opens real SQLite with the phone's defaults, behind the interface of expo-sqlite. */
export function openNodeSqlite(path: string): SqlConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  const statements = new Map<string, StatementSync>();

  function getStatement(sql: string): StatementSync {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  // node:sqlite's rows have no prototype, so they are copied into plain objects.
  return {
    execAsync: async (sql) => database.exec(sql),
    async runAsync(sql, params) {
      const { lastInsertRowid, changes } = getStatement(sql).run(...params);
      return { lastInsertRowId: Number(lastInsertRowid), changes: Number(changes) };
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const rows = getStatement(sql).all(...params);
      return rows.map((row) => ({ ...row }) as Row);
    },
    async getFirstAsync<Row>(sql: string, params: SqlValue[]) {
      const row = getStatement(sql).get(...params);
      return row ? ({ ...row } as Row) : null;
    },
    isInTransactionAsync: async () => database.isTransaction,
  };
}

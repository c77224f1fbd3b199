import type { SqlConnection, SqlValue } from '@waymeter/mobile/src/platform/sqlConnection';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

/** Opens real SQLite with the phone's defaults, behind the interface of expo-sqlite. */
export function openNodeSqlite(path: string): SqlConnection {
  const database = new DatabaseSync(path, {
    enableForeignKeyConstraints: false,
    returnArrays: true,
  });
  const statements = new Map<string, StatementSync>();

  function getStatement(sql: string): StatementSync {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  /** Builds plain objects from arrays of values, as expo-sqlite does. */
  async function selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = getStatement(sql);
    const names = statement.columns().map((column) => column.name);
    return statement.all(...params).map((values) => {
      const row: Record<string, unknown> = {};
      for (let index = 0; index < names.length; index += 1) {
        row[names[index] as string] = values[index];
      }
      return row as Row;
    });
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    async runAsync(sql, params) {
      const { lastInsertRowid, changes } = getStatement(sql).run(...params);
      return { lastInsertRowId: Number(lastInsertRowid), changes: Number(changes) };
    },
    getAllAsync: selectRows,
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (await selectRows<Row>(sql, params))[0] ?? null,
    isInTransactionAsync: async () => database.isTransaction,
  };
}

import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import type { Database } from './database';

/** The fields that trips and walks share. */
export interface HistoryRecord {
  id: string;
  startedAt: string;
  endedAt: string;
  distanceM: number;
  maxSpeedMs: number;
}

export type PageCursor = Pick<HistoryRecord, 'id' | 'startedAt'>;

export interface PeriodSummary {
  recordCount: number;
  distanceM: number;
}

/** A table with a unique `id`, and the column of each field of `Row`. */
export interface RecordTable<Row> {
  name: string;
  columns: Record<keyof Row, string>;
}

/** Reads finished records. Each query costs the same however long the history is. */
export interface RecordReader<Row> {
  getById(id: string): Promise<Row | null>;
  /** Returns up to `limit` records that are older than `cursor`, newest first. */
  listPage(cursor: PageCursor | null, limit: number): Promise<Row[]>;
  /** Sums the records that started at or after `start` and before `end`. */
  summarizePeriod(start: Date, end: Date): Promise<PeriodSummary>;
}

/** Returns a SELECT statement, without conditions, whose rows have the fields of `Row`. */
export function buildSelect<Row>({ name, columns }: RecordTable<Row>): string {
  const aliases = Object.entries<string>(columns).map(([field, column]) => `${column} AS ${field}`);
  return `SELECT ${aliases.join(', ')} FROM ${name}`;
}

/** Inserts `row`, or updates the row that has its `id`. */
export async function upsertRow<Row extends Record<keyof Row, SqlValue>>(
  sql: SqlConnection,
  table: RecordTable<Row>,
  row: Row,
): Promise<void> {
  const fields = Object.keys(table.columns) as (keyof Row)[];
  const columns = fields.map((field) => table.columns[field]);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await sql.runAsync(
    `INSERT INTO ${table.name} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    fields.map((field) => row[field]),
  );
}

export function createRecordReader<Row extends HistoryRecord>(
  database: Database,
  table: RecordTable<Row>,
): RecordReader<Row> {
  const selectFinished = `${buildSelect(table)} WHERE state = 'finished'`;

  return {
    getById: (id) =>
      database.read((sql) => sql.getFirstAsync<Row>(`${selectFinished} AND id = ?`, [id])),

    listPage(cursor, limit) {
      const condition = cursor ? 'AND (started_at, id) < (?, ?)' : '';
      const params = cursor ? [cursor.startedAt, cursor.id, limit] : [limit];
      const query = `${selectFinished} ${condition} ORDER BY started_at DESC, id DESC LIMIT ?`;
      return database.read((sql) => sql.getAllAsync<Row>(query, params));
    },

    async summarizePeriod(start, end) {
      const summary = await database.read((sql) =>
        sql.getFirstAsync<PeriodSummary>(
          `SELECT COUNT(*) AS recordCount, TOTAL(distance_m) AS distanceM FROM ${table.name}
           WHERE state = 'finished' AND started_at >= ? AND started_at < ?`,
          [start.toISOString(), end.toISOString()],
        ),
      );
      return summary ?? { recordCount: 0, distanceM: 0 };
    },
  };
}

import pLimit from 'p-limit';
import type { SqlConnection } from '../platform/sqlConnection';
import { MIGRATIONS } from './migrations';

type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** One connection behind a queue. A task must not call `read` or `write`: it would deadlock. */
export interface Database {
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: SqlTask<Result>): Promise<Result>;
}

async function runTransaction<Result>(sql: SqlConnection, task: SqlTask<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await sql.isInTransactionAsync()) await sql.execAsync('ROLLBACK');
    throw error;
  }
}

async function applyMigrations(sql: SqlConnection): Promise<void> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version is ${version}, but this app reads up to ${MIGRATIONS.length}`);
  }
  for (const migration of MIGRATIONS.slice(version)) {
    version += 1;
    await runTransaction(sql, () => sql.execAsync(`${migration} PRAGMA user_version = ${version}`));
  }
}

/** Configures and migrates a newly opened connection. */
export async function initializeDatabase(sql: SqlConnection): Promise<Database> {
  await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await applyMigrations(sql);

  const enqueue = pLimit(1);
  return {
    read: (task) => enqueue(() => task(sql)),
    write: (task) => enqueue(() => runTransaction(sql, task)),
  };
}

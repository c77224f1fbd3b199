import type { Database } from '../storage/database';
import {
  buildSelect,
  createRecordReader,
  upsertRow,
  type HistoryRecord,
  type RecordReader,
  type RecordTable,
} from '../storage/recordTable';

export interface WalkSession extends HistoryRecord {
  state: 'recording' | 'finished';
  steps: number;
  kcal: number;
  elapsedS: number;
}

export const WALK_TABLE: RecordTable<WalkSession> = {
  name: 'walks',
  columns: {
    id: 'id',
    state: 'state',
    startedAt: 'started_at',
    endedAt: 'ended_at',
    steps: 'steps',
    distanceM: 'distance_m',
    kcal: 'kcal',
    elapsedS: 'elapsed_s',
    maxSpeedMs: 'max_speed_ms',
  },
};

export interface WalkRepository extends RecordReader<WalkSession> {
  /** Inserts or updates running or finished walks, in one transaction. */
  saveWalks(walks: WalkSession[]): Promise<void>;
  listUnfinishedWalks(): Promise<WalkSession[]>;
  deleteById(id: string): Promise<void>;
}

export function createWalkRepository(database: Database, onChange: () => void): WalkRepository {
  async function saveWalks(walks: WalkSession[]): Promise<void> {
    await database.write(async (sql) => {
      for (const walk of walks) await upsertRow(sql, WALK_TABLE, walk);
    });
    if (walks.some((walk) => walk.state === 'finished')) onChange();
  }

  return {
    ...createRecordReader(database, WALK_TABLE),
    saveWalks,
    listUnfinishedWalks() {
      const query = `${buildSelect(WALK_TABLE)} WHERE state = 'recording'`;
      return database.read((sql) => sql.getAllAsync<WalkSession>(query, []));
    },
    async deleteById(id) {
      await database.write((sql) => sql.runAsync('DELETE FROM walks WHERE id = ?', [id]));
      onChange();
    },
  };
}

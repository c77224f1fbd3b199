import type { Database } from '../storage/database';
import { createRecordReader, type RecordReader, type RecordTable } from '../storage/recordTable';
import { selectPoints } from './pointTable';
import type { SequencedPoint } from './track';
import type { Trip } from './trip';

export const TRIP_TABLE: RecordTable<Trip> = {
  name: 'trips',
  columns: {
    id: 'id',
    name: 'name',
    startedAt: 'started_at',
    endedAt: 'ended_at',
    state: 'state',
    distanceM: 'distance_m',
    gapDistanceM: 'gap_distance_m',
    maxSpeedMs: 'max_speed_ms',
    avgSpeedMs: 'avg_speed_ms',
    movingAvgMs: 'moving_avg_ms',
    movingS: 'moving_s',
    idleS: 'idle_s',
    pausedS: 'paused_s',
    pointCount: 'point_count',
  },
};

export interface TripRepository extends RecordReader<Trip> {
  /** Returns the points of a finished or running trip in order, all or those after a known one. */
  listPoints(id: string, afterSequence?: number): Promise<SequencedPoint[]>;
  renameById(id: string, name: string): Promise<void>;
  /** Deletes the trip and, by cascade, its points. */
  deleteById(id: string): Promise<void>;
}

export function createTripRepository(database: Database, onChange: () => void): TripRepository {
  return {
    ...createRecordReader(database, TRIP_TABLE),
    listPoints: (id, afterSequence = -1) =>
      database.read((sql) => selectPoints(sql, id, afterSequence)),
    async renameById(id, name) {
      await database.write((sql) =>
        sql.runAsync('UPDATE trips SET name = ? WHERE id = ?', [name, id]),
      );
      onChange();
    },
    async deleteById(id) {
      await database.write((sql) => sql.runAsync('DELETE FROM trips WHERE id = ?', [id]));
      onChange();
    },
  };
}

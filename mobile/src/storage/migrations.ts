import { CREATE_BACKUP_SCHEMA } from './backupSchema';

const CREATE_RECORD_TABLES = `
  CREATE TABLE trips (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    distance_m REAL NOT NULL,
    gap_distance_m REAL NOT NULL,
    max_speed_ms REAL NOT NULL,
    avg_speed_ms REAL NOT NULL,
    moving_avg_ms REAL NOT NULL,
    moving_s REAL NOT NULL,
    idle_s REAL NOT NULL,
    paused_s REAL NOT NULL,
    point_count INTEGER NOT NULL
  );
  CREATE INDEX trips_by_start ON trips (state, started_at, id, distance_m);

  CREATE TABLE track_points (
    trip_key INTEGER NOT NULL REFERENCES trips ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    speed_ms REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    heading_deg REAL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (trip_key, sequence)
  ) WITHOUT ROWID;

  -- One row for the unfinished trip, with what a restarted process needs to continue it.
  CREATE TABLE trip_checkpoints (
    trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
    checkpoint_json TEXT NOT NULL
  );

  -- One row: every metre that this phone has recorded. Deleting a trip does not change it.
  CREATE TABLE distance_counter (recorded_distance_m REAL NOT NULL);
  INSERT INTO distance_counter VALUES (0);

  CREATE TABLE walks (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    steps INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    kcal REAL NOT NULL,
    elapsed_s INTEGER NOT NULL,
    max_speed_ms REAL NOT NULL
  );
  CREATE INDEX walks_by_start ON walks (state, started_at, id, distance_m);
`;

/**
 * Entry N upgrades `user_version` N to N + 1. Never edit a released entry.
 * Dates are stored as `Date.toISOString()` text, which sorts in time order.
 */
export const MIGRATIONS: readonly string[] = [CREATE_RECORD_TABLES + CREATE_BACKUP_SCHEMA];

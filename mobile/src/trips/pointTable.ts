import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import type { SequencedPoint } from './track';

/** Keeps a statement under SQLite's limit of 32,766 variables. */
const POINTS_PER_INSERT = 500;
const TRIP_KEY = '(SELECT key FROM trips WHERE id = ?)';

function getColumnValues(point: SequencedPoint): SqlValue[] {
  const { sequence, t, lat, lon, altM, speedMs, accuracyM, headingDeg, segmentIndex } = point;
  return [sequence, t, lat, lon, altM, speedMs, accuracyM, headingDeg, segmentIndex];
}

export async function insertPoints(
  sql: SqlConnection,
  tripId: string,
  points: SequencedPoint[],
): Promise<void> {
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_INSERT) {
    const chunk = points.slice(startIndex, startIndex + POINTS_PER_INSERT);
    await sql.runAsync(
      `INSERT INTO track_points
         (trip_key, sequence, t, lat, lon, alt_m, speed_ms, accuracy_m, heading_deg, segment_index)
       SELECT ${TRIP_KEY}, * FROM (VALUES ${chunk.map(() => '(?,?,?,?,?,?,?,?,?)').join()})`,
      [tripId, ...chunk.flatMap(getColumnValues)],
    );
  }
}

/** Deletes the points whose sequence number is not a multiple of `stride`. */
export async function downsamplePoints(
  sql: SqlConnection,
  tripId: string,
  stride: number,
): Promise<void> {
  await sql.runAsync(
    `DELETE FROM track_points WHERE trip_key = ${TRIP_KEY} AND sequence % ? <> 0`,
    [tripId, stride],
  );
}

export function selectPoints(
  sql: SqlConnection,
  tripId: string,
  afterSequence: number,
): Promise<SequencedPoint[]> {
  return sql.getAllAsync<SequencedPoint>(
    `SELECT sequence, t, lat, lon, alt_m AS altM, speed_ms AS speedMs, accuracy_m AS accuracyM,
       heading_deg AS headingDeg, segment_index AS segmentIndex
     FROM track_points WHERE trip_key = ${TRIP_KEY} AND sequence > ? ORDER BY sequence`,
    [tripId, afterSequence],
  );
}

import type { Fix } from '../tracking/fix';
import type { TrackPoint } from '../tracking/trackPoint';
import { formatPointFields } from './pointFields';

export const CSV_COLUMNS: (keyof Fix)[] = [
  't',
  'lat',
  'lon',
  'altM',
  'speedMs',
  'accuracyM',
  'headingDeg',
];

/** Every cell is a plain decimal or empty, so none needs quoting. */
function buildRow(point: TrackPoint): string {
  const fields = formatPointFields(point);
  return CSV_COLUMNS.map((column) => fields[column]).join(',');
}

export function buildCsv(points: TrackPoint[]): string {
  return [CSV_COLUMNS.join(','), ...points.map(buildRow)].join('\r\n');
}

import Papa from 'papaparse';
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

export function buildCsv(points: TrackPoint[]): string {
  return Papa.unparse({ fields: CSV_COLUMNS, data: points.map(formatPointFields) });
}

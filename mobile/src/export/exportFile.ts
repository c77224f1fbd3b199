import { format } from 'date-fns/format';
import type { TextFile } from '../platform/fileSaver';
import type { Trip } from '../trips/trip';
import type { TripRepository } from '../trips/tripRepository';
import { buildCsv } from './csv';
import { buildGpx } from './gpx';

/** Keyed by file extension. */
const FILE_FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', buildContent: buildGpx },
  csv: { mimeType: 'text/csv', buildContent: buildCsv },
};

export type ExportFormat = keyof typeof FILE_FORMATS;

/** What Android, iOS or Windows refuses in a file name, and whitespace, so that runs collapse. */
const UNSAFE_CHARACTERS = /[\s"*/:<>?\\|\u0000-\u001F\u007F\uD800-\uDFFF]+/gu;
/** At four bytes each, the whole name stays under the file systems' limit of 255 bytes. */
const MAX_NAME_CODE_POINTS = 55;

/** Example: `2027-01-08 1721 Friday evening trip.gpx`, which sorts by the local start time. */
function createFileName(trip: Trip, extension: ExportFormat): string {
  const safeName = trip.name.replace(UNSAFE_CHARACTERS, ' ').trim();
  const shortName = [...safeName].slice(0, MAX_NAME_CODE_POINTS).join('');
  const stem = `${format(trip.startedAt, 'yyyy-MM-dd HHmm')} ${shortName}`;
  return `${stem.trimEnd()}.${extension}`;
}

export async function createExportFile(
  trips: TripRepository,
  trip: Trip,
  exportFormat: ExportFormat,
): Promise<TextFile> {
  const { mimeType, buildContent } = FILE_FORMATS[exportFormat];
  const content = buildContent(await trips.listPoints(trip.id), trip);
  return { name: createFileName(trip, exportFormat), mimeType, content };
}

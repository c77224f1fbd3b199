import XmlBuilder from 'fast-xml-builder';
import type { TrackPoint } from '../tracking/trackPoint';
import { splitIntoSegments } from '../trips/storedPoints';
import type { Trip } from '../trips/trip';
import { formatPointFields } from './pointFields';

/** Control characters, lone surrogates and noncharacters, which XML 1.0 cannot even escape. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** The builder omits an element whose value is undefined. */
function createPointElement(point: TrackPoint): object {
  const { lat, lon, altM, speedMs, headingDeg } = formatPointFields(point);
  return {
    '@_lat': lat,
    '@_lon': lon,
    ele: altM,
    time: new Date(point.t).toISOString(),
    extensions: {
      'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': speedMs, 'gpxtpx:course': headingDeg },
    },
  };
}

export function buildGpx(points: TrackPoint[], trip: Pick<Trip, 'name' | 'startedAt'>): string {
  const name = trip.name.replace(NON_XML_CHARACTERS, '');
  const segments = splitIntoSegments(points);
  return new XmlBuilder({ ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Waymeter',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      metadata: { name, time: trip.startedAt },
      trk: {
        name,
        trkseg: segments.map((segment) => ({ trkpt: segment.map(createPointElement) })),
      },
    },
  });
}

import XmlBuilder from 'fast-xml-builder';
import type { TrackPoint } from '../tracking/trackPoint';
import { splitIntoSegments } from '../trips/storedPoints';
import type { Trip } from '../trips/trip';
import { formatPointFields } from './pointFields';

/** Control characters, lone surrogates and noncharacters, which XML 1.0 cannot even escape. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function buildOptionalElement(tagName: string, value: string | undefined): string {
  return value === undefined ? '' : `<${tagName}>${value}</${tagName}>`;
}

/** A point holds no text to escape, and the builder would take several times as long. */
function buildPointElement(point: TrackPoint): string {
  const { lat, lon, altM, speedMs, headingDeg } = formatPointFields(point);
  return [
    `<trkpt lat="${lat}" lon="${lon}">`,
    buildOptionalElement('ele', altM),
    `<time>${new Date(point.t).toISOString()}</time>`,
    '<extensions><gpxtpx:TrackPointExtension>',
    buildOptionalElement('gpxtpx:speed', speedMs),
    buildOptionalElement('gpxtpx:course', headingDeg),
    '</gpxtpx:TrackPointExtension></extensions></trkpt>',
  ].join('');
}

export function buildGpx(points: TrackPoint[], trip: Pick<Trip, 'name' | 'startedAt'>): string {
  const name = trip.name.replace(NON_XML_CHARACTERS, '');
  const segments = splitIntoSegments(points);
  // The content of a stop node is written as it is.
  return new XmlBuilder({ ignoreAttributes: false, stopNodes: ['gpx.trk.trkseg'] }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Waymeter',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      metadata: { name, time: trip.startedAt },
      trk: {
        name,
        trkseg: segments.map((segment) => segment.map(buildPointElement).join('\n')),
      },
    },
  });
}

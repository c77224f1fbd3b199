import { gpx as convertGpx } from '@tmcw/togeojson';
import { storeTrip } from '@waymeter/dev/node/storeTrip';
import { replayTrace } from '@waymeter/dev/replay/replayTrace';
import { parseTrace } from '@waymeter/dev/replay/traceFile';
import { createExportFile } from '@waymeter/mobile/src/export/exportFile';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { launchRuntime } from '../support/testPhone';
import { createPoints } from '../support/testPoints';

const GARMIN_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';

async function exportPoints(format, points, tripOverrides = {}) {
  const app = await launchRuntime();
  return createExportFile(app.trips, await storeTrip(app, points, tripOverrides), format);
}

async function exportGpxDocument(points, tripOverrides = {}) {
  const { content } = await exportPoints('gpx', points, tripOverrides);
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(content, 'text/xml');
}

describe('GPX', () => {
  it('reads back in another parser with the same points', async () => {
    const points = createPoints(20, (index) => ({ lat: -33.9 + index / 7e3, altM: index - 2.5 }));

    const [track] = convertGpx(await exportGpxDocument(points)).features;

    expect(track.geometry.coordinates).toEqual(
      points.map(({ lon, lat, altM }) => [expect.closeTo(lon, 7), expect.closeTo(lat, 7), altM]),
    );
    expect(track.properties.coordinateProperties.times.map(Date.parse)).toEqual(
      points.map(({ t }) => t),
    );
  });

  it('declares version 1.1 and its namespace', async () => {
    const root = (await exportGpxDocument(createPoints(1))).documentElement;
    expect(root.getAttribute('version')).toBe('1.1');
    expect(root.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
  });

  it('has one trkseg for each segment', async () => {
    const points = createPoints(5, (index) => ({ segmentIndex: index < 2 ? 0 : 1 }));
    const segments = (await exportGpxDocument(points)).getElementsByTagName('trkseg');
    expect([...segments].map((segment) => segment.getElementsByTagName('trkpt').length)).toEqual([
      2, 3,
    ]);
  });

  it("holds the speed in m/s in Garmin's extension", async () => {
    const document = await exportGpxDocument(
      createPoints(2, (index) => ({ speedMs: index * 12.5 })),
    );
    const speeds = document.getElementsByTagNameNS(GARMIN_NAMESPACE, 'speed');
    expect([...speeds].map((speed) => Number(speed.textContent))).toEqual([0, 12.5]);
  });

  it('omits an unknown altitude and heading', async () => {
    const { content } = await exportPoints(
      'gpx',
      createPoints(1, () => ({ altM: null, headingDeg: null })),
    );
    expect(content).not.toMatch(/<ele|course/);
  });

  it('writes longitude 180 and heading 360 as the equivalents that the schemas allow', async () => {
    const { content } = await exportPoints(
      'gpx',
      createPoints(1, () => ({ lon: 180, headingDeg: 359.999 })),
    );
    expect(content).toMatch(/lon="-180\.0+".*<gpxtpx:course>0\.00</s);
  });

  it.each([
    ['A & B <1/2>', 'A & B <1/2>'],
    ['"Tom\'s" &amp; ]]> 東京 🚗', '"Tom\'s" &amp; ]]> 東京 🚗'],
    ['Bell\u0007\uFFFF', 'Bell'],
  ])('keeps the name %j as text', async (name, expectedName) => {
    const [track] = convertGpx(await exportGpxDocument(createPoints(2), { name })).features;
    expect(track.properties.name).toBe(expectedName);
  });
});

describe('CSV', () => {
  async function stopAndReplay(app) {
    const trip = await app.recorder.stopTrip();
    const { content } = await createExportFile(app.trips, trip, 'csv');
    return { trip, replayedTrip: await replayTrace(parseTrace(content)) };
  }

  it('holds plain decimals, and an empty cell for an unknown value', async () => {
    const points = createPoints(1, () => ({
      lat: 1e-7,
      lon: -122.5,
      altM: 10_500,
      headingDeg: null,
    }));
    const { content } = await exportPoints('csv', points);
    expect(content.split('\r\n')).toEqual([
      't,lat,lon,altM,speedMs,accuracyM,headingDeg',
      '1799428860000,0.00000010,-122.50000000,10500.00,10.000,4.00,',
    ]);
  });

  it('has no speed for an estimated point that reported none', async () => {
    const { content } = await exportPoints(
      'csv',
      createPoints(1, () => ({ accuracyM: 80, speedMs: 0 })),
    );
    expect(parseTrace(content)[0].speedMs).toBeNull();
  });

  it('replays a continuous drive to the same distance within 0.5%', async () => {
    const app = await launchRuntime();
    await app.recorder.startTrip();
    for (const [index, speedMs] of [4, 9, 14, 8, 0, 5, 11].entries()) {
      await app.simulateDrive({ speedMs, headingDeg: index * 50, durationS: 30 });
    }

    const { trip, replayedTrip } = await stopAndReplay(app);

    expect(Math.abs(replayedTrip.distanceM / trip.distanceM - 1)).toBeLessThan(0.005);
  });

  it('replays a pause as a gap that adds no measured distance', async () => {
    const app = await launchRuntime();
    const drive = { speedMs: 10, durationS: 30 };
    await app.recorder.startTrip();
    await app.simulateDrive(drive);
    await app.recorder.pauseTrip();
    await app.simulateDrive(drive);
    await app.recorder.resumeTrip();
    await app.simulateDrive(drive);

    const { trip, replayedTrip } = await stopAndReplay(app);

    expect(replayedTrip).toMatchObject({
      distanceM: expect.closeTo(trip.distanceM, 0),
      gapDistanceM: expect.closeTo(310, 0),
      pausedS: 0,
    });
  });
});

describe('the file name', () => {
  it.each([
    ['Coast road', '2027-01-08 1721 Coast road.csv'],
    ['A & B <1/2>', '2027-01-08 1721 A & B 1 2.csv'],
    ['../..\\Home', '2027-01-08 1721 .. .. Home.csv'],
    ['???', '2027-01-08 1721.csv'],
    ['Zürich 🚗', '2027-01-08 1721 Zürich 🚗.csv'],
  ])('of %j is %j', async (name, expectedName) => {
    expect((await exportPoints('csv', createPoints(1), { name })).name).toBe(expectedName);
  });

  it('stays within 255 bytes', async () => {
    const file = await exportPoints('gpx', createPoints(1), { name: '🚗'.repeat(100) });
    expect(Buffer.byteLength(file.name)).toBeLessThanOrEqual(255);
  });
});

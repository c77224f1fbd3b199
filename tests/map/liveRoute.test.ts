import { EMPTY_LIVE_ROUTE, extendLiveRoute } from '@waymeter/mobile/src/map/liveRoute';
import { createLiveRouteFollower } from '@waymeter/mobile/src/map/liveRouteFollower';
import { flushPromises, launchRuntime } from '../support/testPhone';
import { createPoints, listCoordinates } from '../support/testPoints';

function extendPointByPoint(points) {
  return points.reduce((route, point) => extendLiveRoute(route, [point]), EMPTY_LIVE_ROUTE);
}

function createWindingPoints(pointCount) {
  return createPoints(pointCount, (index) => ({ lat: Math.sin(index / 30) / 100 }));
}

describe('extendLiveRoute', () => {
  it('connects each line to the previous one', () => {
    const { lines } = extendPointByPoint(
      createPoints(130, (index) => ({ segmentIndex: Math.floor(index / 40) })),
    );
    const lineEnds = lines.slice(0, -1).map((line) => line.coordinates.at(-1));
    expect(lines.slice(1).map((line) => line.coordinates[0])).toEqual(lineEnds);
  });

  it('reuses the line of the earlier points for a new point', () => {
    const points = createWindingPoints(1010);
    const route = extendPointByPoint(points.slice(0, -1));
    expect(extendLiveRoute(route, points.slice(-1)).lines[0]).toBe(route.lines[0]);
  });

  it.each([1e6, 2])('never exceeds 2,000 vertices with %i points in a segment', (segmentLength) => {
    const points = createPoints(6000, (index) => ({
      segmentIndex: Math.floor(index / segmentLength),
    }));
    let route = EMPTY_LIVE_ROUTE;

    const vertexCounts = points.map((point) => {
      route = extendLiveRoute(route, [point]);
      return route.lines.reduce((count, line) => count + line.coordinates.length, 0);
    });

    expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(2000);
  });

  it('keeps every point of the last five minutes of a long trip', () => {
    const points = createWindingPoints(10_000);
    const lons = listCoordinates(extendPointByPoint(points).lines).map(({ lon }) => lon);
    expect(points.slice(-300).filter(({ lon }) => !lons.includes(lon))).toEqual([]);
  });

  it('keeps the bends of the first hour after ten hours', () => {
    const points = createWindingPoints(36_000);
    const firstHour = listCoordinates(extendPointByPoint(points).lines).filter(
      ({ lon }) => lon <= points[3600].lon,
    );

    const bendSides = firstHour
      .filter(({ lat }) => Math.abs(lat) > 0.009)
      .map(({ lat }) => Math.sign(lat));

    const bendCount = bendSides.filter((side, index) => side !== bendSides[index - 1]).length;
    expect(bendCount).toBe(Math.round(3600 / 30 / Math.PI));
  });
});

describe('the follower', () => {
  const DRIVE = { speedMs: 10, durationS: 10 };

  async function followNewTrip() {
    const app = await launchRuntime();
    const follower = createLiveRouteFollower(app);
    const unsubscribe = follower.followRecorder();
    await app.recorder.startTrip();
    await app.simulateDrive(DRIVE);
    await flushPromises();
    return { app, follower, unsubscribe };
  }

  async function countVertices(follower) {
    await flushPromises();
    return listCoordinates(follower.store.getState().route.lines).length;
  }

  it('reaches the newest point', async () => {
    const { follower } = await followNewTrip();
    expect(await countVertices(follower)).toBe(10);
  });

  it('reads only the new point for a fix', async () => {
    const { app } = await followNewTrip();
    const listPoints = jest.spyOn(app.trips, 'listPoints');

    await app.simulateDrive({ ...DRIVE, durationS: 1 });
    await flushPromises();

    const readPoints = await Promise.all(listPoints.mock.results.map(({ value }) => value));
    expect(readPoints.flat()).toHaveLength(1);
  });

  it('reads nothing once unsubscribed', async () => {
    const { app, unsubscribe } = await followNewTrip();
    const listPoints = jest.spyOn(app.trips, 'listPoints');

    unsubscribe();
    await app.simulateDrive(DRIVE);

    expect(listPoints).not.toHaveBeenCalled();
  });

  it('catches up when it follows again', async () => {
    const { app, follower, unsubscribe } = await followNewTrip();
    unsubscribe();
    await app.simulateDrive(DRIVE);

    follower.followRecorder();

    expect(await countVertices(follower)).toBe(20);
  });

  it('catches up when failed writes succeed', async () => {
    const { app, follower } = await followNewTrip();
    app.phone.device.setState({ areWritesFailing: true });
    await app.simulateDrive(DRIVE);
    await flushPromises();

    app.phone.device.setState({ areWritesFailing: false });
    await app.recorder.flushWrites();

    expect(await countVertices(follower)).toBe(20);
  });

  it('clears the route at Stop', async () => {
    const { app, follower } = await followNewTrip();
    await app.recorder.stopTrip();
    expect(await countVertices(follower)).toBe(0);
  });
});

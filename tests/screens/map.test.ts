import { screen } from '@testing-library/react-native';
import * as fakeMapModule from '@waymeter/dev/fakes/FakeMapView';
import { pressButton, pressControl, renderApp, runInApp } from '../support/renderApp';
import {
  countPathCommands,
  getMarkerPosition,
  MAP_SIZE,
  OFFLINE_BANNER,
  openMapTab,
  sendGesture,
} from '../support/renderedMap';
import { createTestPhone } from '../support/testPhone';

const DRIVE = { speedMs: 10, durationS: 10 };
const MAP_CENTER = {
  x: expect.closeTo(MAP_SIZE.width / 2),
  y: expect.closeTo(MAP_SIZE.height / 2),
};

async function renderMap(deviceInputs = {}) {
  const app = await renderApp(createTestPhone(deviceInputs), '/history');
  await app.simulateDrive({ ...DRIVE, durationS: 1 });
  await openMapTab();
  return app;
}

async function renderMapWithTrip(deviceInputs = {}) {
  const app = await renderMap(deviceInputs);
  await runInApp(() => app.recorder.startTrip());
  await app.simulateDrive(DRIVE);
  return app;
}

/** Renders the tab with a map view that reports nothing until the test calls its props. */
async function renderUnresponsiveMap() {
  const MapView = jest.fn(() => null);
  jest.spyOn(fakeMapModule, 'createFakeMapView').mockReturnValueOnce(MapView);
  return { ...(await renderMap()), getMapProps: () => MapView.mock.lastCall[0] };
}

describe('the content', () => {
  it('is a search message before the first fix', async () => {
    await renderApp(createTestPhone(), '/map');
    expect(screen.getByText('Searching for signal')).toBeVisible();
  });

  it('is the blocking card when location is denied', async () => {
    await renderApp(createTestPhone({ locationAccess: 'denied' }), '/map');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  it('is the position alone without a trip', async () => {
    await renderMap();
    expect(getMarkerPosition('Your position')).toEqual(MAP_CENTER);
    expect(screen.queryByLabelText('Start of the route')).toBeNull();
  });

  it('keeps the last position and says so when the signal is lost', async () => {
    const app = await renderMap();
    await app.advanceTime(10_000);
    expect(screen.getByLabelText('Your position')).toBeVisible();
    expect(screen.getByText('Searching for signal')).toBeVisible();
  });

  it('grows by one edge with each fix', async () => {
    await renderMapWithTrip();
    expect(countPathCommands('solid-route', 'L')).toBe(DRIVE.durationS);
  });

  it('has a dotted connector over a pause', async () => {
    const app = await renderMapWithTrip();

    await runInApp(() => app.recorder.pauseTrip());
    await app.simulateDrive(DRIVE);
    await runInApp(() => app.recorder.resumeTrip());
    await app.simulateDrive(DRIVE);

    expect(countPathCommands('dotted-route', 'L')).toBe(1);
  });

  it('is not read while another tab is open', async () => {
    const app = await renderMapWithTrip();
    await pressControl('tab', 'History');
    const listPoints = jest.spyOn(app.trips, 'listPoints');

    await app.simulateDrive(DRIVE);

    expect(listPoints).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  it('follows the position', async () => {
    await renderMapWithTrip();
    expect(getMarkerPosition('Your position')).toEqual(MAP_CENTER);
  });

  it('stays where the user has panned', async () => {
    const app = await renderMapWithTrip();
    const { x, y } = getMarkerPosition('Start of the route');

    await sendGesture('map-pan', { translationX: 50 });
    await app.simulateDrive(DRIVE);

    expect(getMarkerPosition('Start of the route')).toEqual({
      x: expect.closeTo(x + 50),
      y: expect.closeTo(y),
    });
  });

  it('follows again after Recentre', async () => {
    const app = await renderMapWithTrip();
    await sendGesture('map-pan', { translationX: 50 });

    await pressButton('Recentre');
    await app.simulateDrive(DRIVE);

    expect(getMarkerPosition('Your position')).toEqual(MAP_CENTER);
  });

  it("keeps the user's zoom after Recentre", async () => {
    await renderMap({ isOnline: false });
    await sendGesture('map-pinch', { scale: 0.1 });

    await pressButton('Recentre');

    expect(screen.getByLabelText('Scale: 2 km')).toBeVisible();
  });

  it('brings the start into view for Show whole route', async () => {
    const app = await renderMapWithTrip();
    await app.simulateDrive({ ...DRIVE, durationS: 120 });
    expect(getMarkerPosition('Start of the route').x).toBeLessThan(0);

    await pressButton('Show whole route');

    expect(getMarkerPosition('Start of the route').x).toBeGreaterThan(0);
  });
});

describe('the grid', () => {
  function expectGrid(isShown) {
    expect(screen.queryByTestId('map-grid') !== null).toBe(isShown);
    expect(screen.queryByText(OFFLINE_BANNER) !== null).toBe(isShown);
  }

  it('does not replace tiles that have loaded', async () => {
    const app = await renderMap();
    await app.advanceTime(6000);
    expectGrid(false);
  });

  it('replaces tiles that fail', async () => {
    await renderMap({ areTilesFailing: true });
    expectGrid(true);
  });

  it('replaces the tiles when the network goes', async () => {
    const app = await renderMap();
    await app.setDevice({ isOnline: false });
    expectGrid(true);
  });

  it('gives way to tiles when the network returns', async () => {
    const app = await renderMap({ isOnline: false });
    await app.setDevice({ isOnline: true });
    expectGrid(false);
    expect(screen.getByTestId('map-tiles')).toBeVisible();
  });

  it('appears after 5 s without tiles', async () => {
    const app = await renderUnresponsiveMap();
    await app.advanceTime(4999);
    expectGrid(false);

    await app.advanceTime(1);
    expectGrid(true);
  });

  it('waits 5 s again after the network has returned', async () => {
    const app = await renderUnresponsiveMap();
    await runInApp(() => app.getMapProps().onTilesLoaded());
    await app.setDevice({ isOnline: false });
    await app.setDevice({ isOnline: true });

    await app.advanceTime(5000);

    expectGrid(true);
  });

  it('does not count time on another tab towards the 5 s', async () => {
    const app = await renderUnresponsiveMap();
    await pressControl('tab', 'History');
    await app.advanceTime(6000);

    await openMapTab();

    expectGrid(false);
  });

  it('gives way to tiles that load late', async () => {
    const app = await renderUnresponsiveMap();
    await app.advanceTime(6000);

    await runInApp(() => app.getMapProps().onTilesLoaded());

    expectGrid(false);
  });

  it('has no banner when the user has chosen it', async () => {
    await renderMap();
    await pressButton('Show grid');
    expect(screen.getByTestId('map-grid')).toBeVisible();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('can be switched off again', async () => {
    await renderMap();
    await pressButton('Show grid');
    await pressButton('Show map tiles');
    expectGrid(false);
  });
});

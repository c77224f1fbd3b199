import { fireEvent, screen } from '@testing-library/react-native';
import { storeTrip } from '@waymeter/dev/node/storeTrip';
import { pressButton, renderApp, runInApp, typeText } from '../support/renderApp';
import {
  countPathCommands,
  getMarkerPosition,
  OFFLINE_BANNER,
  sendGesture,
  setLayout,
} from '../support/renderedMap';
import { launchRuntime } from '../support/testPhone';
import { createPoints } from '../support/testPoints';

const CHART_SIZE = { width: 300, height: 120 };
const WRITE_FAILURE = 'Could not save the change. Free some storage and try again.';

/** Stores a trip, of ten minutes by default, and shows it in History. */
async function renderHistory({ points = createPoints(601), ...tripOverrides } = {}) {
  const previousLaunch = await launchRuntime();
  const trip = await storeTrip(previousLaunch, points, tripOverrides);
  return { ...(await renderApp(previousLaunch.phone, '/history')), trip };
}

function openTrip() {
  return pressButton(/^Coast road/);
}

async function renderTripDetail(options = {}) {
  const app = await renderHistory(options);
  await openTrip();
  return app;
}

async function renderDrawnTripDetail(options = {}) {
  const app = await renderTripDetail(options);
  await setLayout('Route map');
  await setLayout('Speed over time', CHART_SIZE);
  return app;
}

describe('loading', () => {
  it('shows the statistics before the points', async () => {
    const app = await renderHistory();
    jest.spyOn(app.trips, 'listPoints').mockReturnValue(new Promise(() => {}));

    await openTrip();

    expect(screen.getByLabelText('Maximum: 36.00 km/h')).toBeVisible();
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('offers Retry when the points cannot be read', async () => {
    const app = await renderHistory();
    jest.spyOn(app.trips, 'listPoints').mockRejectedValueOnce(new Error('disk I/O error'));
    await openTrip();
    expect(screen.getByText('The route could not be read.')).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByLabelText('Route map')).toBeVisible();
  });
});

describe('the route', () => {
  it('is drawn on the grid when offline', async () => {
    const app = await renderDrawnTripDetail();
    await app.setDevice({ isOnline: false });
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(countPathCommands('solid-route', 'L')).toBe(600);
  });

  it('is a notice, with nothing to export, for a trip without points', async () => {
    await renderTripDetail({ points: [] });
    expect(screen.getByText('No route was recorded for this trip.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save as GPX' })).toBeNull();
  });

  it('is a marker, without a chart, for a trip with one point', async () => {
    await renderTripDetail({ points: createPoints(1) });
    await setLayout('Route map');
    expect(screen.getByLabelText('End of the route')).toBeVisible();
    expect(screen.queryByLabelText('Speed over time')).toBeNull();
  });
});

describe('the chart', () => {
  it("labels its axes with times and speeds in the user's unit", async () => {
    const app = await renderDrawnTripDetail();
    await runInApp(() => app.settings.update((settings) => ({ ...settings, unit: 'kn' })));
    for (const label of ['Speed kn', '0', '20', '17:21', '17:26', '17:31']) {
      expect(screen.getByText(label)).toBeVisible();
    }
  });

  it('breaks at a gap', async () => {
    await renderDrawnTripDetail({
      points: createPoints(20, (index) => ({ segmentIndex: index < 10 ? 0 : 1 })),
    });
    expect(countPathCommands('speed-line', 'M')).toBe(2);
  });

  it('draws the speeds of estimated points dotted and in full', async () => {
    await renderDrawnTripDetail({
      points: createPoints(3, () => ({ accuracyM: 80, speedMs: 250 })),
    });
    expect(countPathCommands('estimated-speed-line', 'L')).toBe(2);
    expect(screen.getByText('1,000')).toBeVisible();
  });

  it('shows the values of the point under a drag', async () => {
    await renderDrawnTripDetail();

    await sendGesture('chart-pan', { x: CHART_SIZE.width / 2 });

    expect(screen.getByText('36.00 km/h at 17:26:00')).toBeVisible();
    expect(screen.getByText('Altitude 24 m · Accuracy ±4 m 0.00000° N, 0.02698° E')).toBeVisible();
  });

  it('moves a marker along the route during a drag', async () => {
    await renderDrawnTripDetail();
    await sendGesture('chart-pan', { x: CHART_SIZE.width + 50 });
    expect(getMarkerPosition('Selected point')).toEqual(getMarkerPosition('End of the route'));
  });

  it('lets a screen reader step through the points', async () => {
    await renderDrawnTripDetail();
    const chart = screen.getByRole('slider');

    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
      await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    }

    expect(chart).toHaveAccessibilityValue({ text: '36.00 km/h at 17:21:30' });
  });
});

describe('the gap estimate', () => {
  it('appears with the total', async () => {
    await renderTripDetail({ distanceM: 6000, gapDistanceM: 1200 });
    expect(screen.getByText('+ 1.20 km without signal (estimated)')).toBeVisible();
    expect(screen.getByText('7.20 km in total')).toBeVisible();
  });

  it('is omitted under 50 m', async () => {
    await renderTripDetail({ gapDistanceM: 49 });
    expect(screen.queryByText(/estimated|in total/)).toBeNull();
  });
});

describe('renaming', () => {
  async function renameTrip(name) {
    await pressButton('Rename trip');
    await typeText('Name', name);
    await pressButton('Save');
  }

  it('changes the title, without surplus whitespace', async () => {
    await renderTripDetail();
    await renameTrip('  To\nwork ');
    expect(screen.getByRole('heading', { name: 'To work' }).props.children).toBe('To work');
  });

  it('changes the row in History', async () => {
    await renderTripDetail();
    await renameTrip('To work');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^To work/ })).toBeVisible();
  });

  it.each([
    ['Enter a name.', ' '],
    ['Use at most 100 characters.', 'a'.repeat(101)],
  ])('saves nothing after the error "%s"', async (message, name) => {
    const app = await renderTripDetail();
    await renameTrip(name);
    expect(screen.getByText(message)).toBeVisible();
    expect(await app.trips.getById(app.trip.id)).toEqual(app.trip);
  });

  it('keeps the typed name when the write fails', async () => {
    const app = await renderTripDetail();
    await app.setDevice({ areWritesFailing: true });
    await renameTrip('To work');
    expect(screen.getByText(WRITE_FAILURE)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('To work');
  });
});

describe('deleting', () => {
  it('returns to History without the trip', async () => {
    await renderTripDetail();
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(screen.getByText(/^No trips yet/)).toBeVisible();
  });

  it('keeps the trip after Cancel', async () => {
    const app = await renderTripDetail();
    await pressButton('Delete trip');
    await pressButton('Cancel');
    expect(await app.trips.getById(app.trip.id)).toEqual(app.trip);
  });

  it('stays on the trip and says so when the write fails', async () => {
    const app = await renderTripDetail();
    await app.setDevice({ areWritesFailing: true });
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(screen.getByText(WRITE_FAILURE)).toBeVisible();
    expect(app.getPathname()).toBe(`/trips/${app.trip.id}`);
  });
});

describe('exporting', () => {
  it.each([
    ['GPX', '2027-01-08 1721 Coast road.gpx', 'application/gpx+xml'],
    ['CSV', '2027-01-08 1721 Coast road.csv', 'text/csv'],
  ])('saves a %s file and confirms it', async (format, name, mimeType) => {
    const { phone } = await renderTripDetail();
    await pressButton(`Save as ${format}`);
    expect(phone.device.getState().savedFiles).toMatchObject([{ name, mimeType }]);
    expect(screen.getByText(`The ${format} file was saved.`)).toBeVisible();
  });

  it('shows nothing when the picker is cancelled', async () => {
    const app = await renderTripDetail();
    await app.setDevice({ isDirectoryPickerCancelled: true });
    await pressButton('Save as GPX');
    expect(app.toasts.getState().toast).toBeNull();
  });

  it('says so when the write fails', async () => {
    const app = await renderTripDetail();
    await app.setDevice({ areWritesFailing: true });
    await pressButton('Save as CSV');
    expect(screen.getByText(/^Could not save the file/)).toBeVisible();
  });
});

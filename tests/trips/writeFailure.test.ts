import { flushPromises, launchRuntime, recordTrip } from '../support/testPhone';

let app;

async function restoreWritesAndAwaitRetry() {
  app.phone.device.setState({ areWritesFailing: false });
  app.phone.clock.advanceTime(5000);
  await flushPromises();
}

beforeEach(async () => {
  app = await launchRuntime();
  app.phone.device.setState({ areWritesFailing: true });
});

it('shows one toast for a series of failed writes', async () => {
  const listener = jest.fn();
  app.toasts.subscribe(listener);

  await recordTrip(app, { speedMs: 10, durationS: 30 });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(app.toasts.getState().toast.message).toMatch(/Could not save the trip/);
});

it('does not report an unsaved trip as saved', async () => {
  expect(await recordTrip(app)).toBeNull();
});

it('stores the whole trip at the next automatic retry', async () => {
  await recordTrip(app, { speedMs: 10, durationS: 30 });

  await restoreWritesAndAwaitRetry();

  const [trip] = await app.trips.listPage(null, 10);
  expect(trip.distanceM).toBeCloseTo(300, 0);
  expect(await app.trips.listPoints(trip.id)).toHaveLength(31);
});

it("stores the trip at once through the toast's Retry", async () => {
  await recordTrip(app);
  app.phone.device.setState({ areWritesFailing: false });

  await app.toasts.getState().toast.action.onPress();

  expect(await app.trips.listPage(null, 10)).toHaveLength(1);
});

it('keeps an unsaved trip while the next one is recorded', async () => {
  await recordTrip(app);
  await recordTrip(app);

  await restoreWritesAndAwaitRetry();

  expect(await app.trips.listPage(null, 10)).toHaveLength(2);
});

import { createTestPhone, flushPromises, launchRuntime } from '../support/testPhone';

async function getRunningUpdates({ phone }) {
  await flushPromises();
  const { hasForegroundUpdates, hasBackgroundUpdates } = phone.device.getState();
  return { foreground: hasForegroundUpdates, background: hasBackgroundUpdates };
}

it('runs only foreground updates while the app is visible without a trip', async () => {
  const app = await launchRuntime();

  expect(await getRunningUpdates(app)).toEqual({ foreground: true, background: false });
});

it('switches location off in the background without a trip', async () => {
  const app = await launchRuntime();

  app.phone.device.setState({ isForeground: false });

  expect(await getRunningUpdates(app)).toEqual({ foreground: false, background: false });
});

it('records with the screen locked under in-use access', async () => {
  const app = await launchRuntime(createTestPhone({ locationAccess: 'whileInUse' }));
  await app.recorder.startTrip();
  await flushPromises();

  app.phone.device.setState({ isForeground: false });
  await app.simulateDrive({ speedMs: 10, durationS: 21 });

  expect(app.recorder.store.getState().trip.distanceM).toBeCloseTo(200, 0);
});

it('keeps background updates during a pause', async () => {
  const app = await launchRuntime();

  await app.recorder.startTrip();
  await app.recorder.pauseTrip();

  expect(await getRunningUpdates(app)).toMatchObject({ background: true });
});

it('ends background updates at Stop', async () => {
  const app = await launchRuntime();

  await app.recorder.startTrip();
  await app.recorder.stopTrip();

  expect(await getRunningUpdates(app)).toMatchObject({ background: false });
});

it('starts updates when location services are switched on while the app stays visible', async () => {
  const app = await launchRuntime(createTestPhone({ locationAccess: 'servicesOff' }));

  app.phone.device.setState({ locationAccess: 'always' });
  app.phone.clock.advanceTime(3000);

  expect(await getRunningUpdates(app)).toMatchObject({ foreground: true });
});

it('tries again after background updates fail to start', async () => {
  const app = await launchRuntime();
  jest.spyOn(app.services.location, 'setBackgroundUpdates').mockRejectedValueOnce(new Error());
  await app.recorder.startTrip();
  await flushPromises();

  app.phone.clock.advanceTime(5000);

  expect(await getRunningUpdates(app)).toMatchObject({ background: true });
});

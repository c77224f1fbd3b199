import { collectFixes, launchRuntime, startAppProcess } from '../support/testPhone';

const MINUTE_S = 60;

/** Returns an app whose running trip has covered 300 m. */
async function launchWithRunningTrip() {
  const app = await launchRuntime();
  await app.simulateDrive({ speedMs: 10, durationS: 1 });
  await app.recorder.startTrip();
  await app.simulateDrive({ speedMs: 10, durationS: 30 });
  return app;
}

/** Kills the process, drives on for `downtimeS`, and lets the next 11 fixes start a new one. */
async function restartInBackground({ phone }, downtimeS) {
  phone.device.setState({ isForeground: false });
  const { simulateDrive, loadRuntime } = startAppProcess(phone);
  collectFixes(phone, { speedMs: 10, durationS: downtimeS });
  await simulateDrive({ speedMs: 10, durationS: 11 });
  return loadRuntime();
}

describe('a launch by the user', () => {
  it('finishes a trip left recording at its last point', async () => {
    const { phone } = await launchWithRunningTrip();
    const lastFixDate = new Date(phone.clock.now()).toISOString();
    phone.clock.advanceTime(20_000);

    const app = await launchRuntime(phone);

    expect(await app.trips.listPage(null, 10)).toMatchObject([
      { endedAt: lastFixDate, distanceM: expect.closeTo(300, 0), idleS: 0, pointCount: 31 },
    ]);
  });

  it('finishes a trip left paused', async () => {
    const { phone, recorder } = await launchWithRunningTrip();
    await recorder.pauseTrip();

    const app = await launchRuntime(phone);

    expect(await app.trips.listPage(null, 10)).toMatchObject([{ state: 'finished' }]);
  });

  it('stops the leftover location task', async () => {
    const { phone } = await launchWithRunningTrip();

    await launchRuntime(phone);

    expect(phone.device.getState().hasBackgroundUpdates).toBe(false);
  });

  it('says that the trip was saved', async () => {
    const app = await launchRuntime((await launchWithRunningTrip()).phone);

    expect(app.toasts.getState().toast.message).toMatch(/trip was saved/);
  });
});

describe('a restart by the OS', () => {
  it('continues the trip without losing a metre after a short downtime', async () => {
    const { recorder } = await restartInBackground(await launchWithRunningTrip(), 4);

    expect(recorder.store.getState().trip).toMatchObject({
      distanceM: expect.closeTo(450, 0),
      movingS: 45,
      idleS: 0,
    });
  });

  it('counts a downtime of minutes as a gap', async () => {
    const { recorder } = await restartInBackground(await launchWithRunningTrip(), 4 * MINUTE_S);

    expect(recorder.store.getState().trip).toMatchObject({
      distanceM: expect.closeTo(400, 0),
      gapDistanceM: expect.closeTo(2410, 0),
      idleS: 241,
    });
  });

  it('finishes the trip when its last fix is 5 minutes old', async () => {
    const { recorder, trips } = await restartInBackground(
      await launchWithRunningTrip(),
      5 * MINUTE_S,
    );

    expect(recorder.store.getState().trip).toBeNull();
    expect(await trips.listPage(null, 10)).toMatchObject([{ distanceM: expect.closeTo(300, 0) }]);
  });

  it('keeps a paused trip paused', async () => {
    const app = await launchWithRunningTrip();
    await app.recorder.pauseTrip();

    const { recorder } = await restartInBackground(app, 4);

    expect(recorder.store.getState().trip).toMatchObject({
      state: 'paused',
      distanceM: expect.closeTo(300, 0),
      pausedS: 15,
    });
  });

  it('estimates nothing over a pause that ended just before the kill', async () => {
    const app = await launchWithRunningTrip();
    await app.recorder.pauseTrip();
    await app.simulateDrive({ speedMs: 10, durationS: MINUTE_S });
    await app.recorder.resumeTrip();

    const { recorder } = await restartInBackground(app, 0);

    expect(recorder.store.getState().trip.gapDistanceM).toBe(0);
  });

  it('estimates nothing over a pause that one fix followed before the kill', async () => {
    const app = await launchWithRunningTrip();
    await app.recorder.pauseTrip();
    await app.simulateDrive({ speedMs: 10, durationS: MINUTE_S });
    await app.recorder.resumeTrip();
    await app.simulateDrive({ speedMs: 10, durationS: 1 });

    const { recorder } = await restartInBackground(app, 0);

    expect(recorder.store.getState().trip.gapDistanceM).toBe(0);
  });

  it('keeps recording when the user then opens the app', async () => {
    const app = await launchWithRunningTrip();
    const { recorder } = await restartInBackground(app, 4);

    app.phone.device.setState({ isForeground: true });

    expect(recorder.store.getState().trip.state).toBe('recording');
  });
});

import { collectFixes, flushPromises, launchRuntime } from '../support/testPhone';
import { createTimerlessPhone } from '../support/timerlessPhone';

const MINUTE_MS = 60_000;
const DRIVE = { speedMs: 10, durationS: 10 };

async function launchWithAutoStart(phone = undefined) {
  const app = await launchRuntime(phone);
  await app.settings.update((settings) => ({ ...settings, autoStartTrips: true }));
  return app;
}

async function startAutomaticTrip(phone = undefined) {
  const app = await launchWithAutoStart(phone);
  await app.simulateDrive(DRIVE);
  return { app, tripId: getTrip(app).id };
}

function getTrip(app) {
  return app.recorder.store.getState().trip;
}

function simulateStandstill(app, durationS) {
  return app.simulateDrive({ speedMs: 0, durationS });
}

describe('starting', () => {
  it('is off by default', async () => {
    const app = await launchRuntime();

    await app.simulateDrive(DRIVE);

    expect(getTrip(app)).toBeNull();
  });

  it('starts after 5 s above 3 m/s and includes those 5 s', async () => {
    const app = await launchWithAutoStart();

    await app.simulateDrive({ speedMs: 10, durationS: 6 });

    expect(getTrip(app)).toMatchObject({ movingS: 5, idleS: 0, distanceM: expect.closeTo(50, 0) });
  });

  it.each([
    ['4 s above 3 m/s', { speedMs: 10, durationS: 5 }],
    ['exactly 3 m/s', { speedMs: 3, durationS: 20 }],
  ])('does not start after %s', async (_description, drive) => {
    const app = await launchWithAutoStart();

    await app.simulateDrive(drive);

    expect(getTrip(app)).toBeNull();
  });

  it('counts again after a slow fix', async () => {
    const app = await launchWithAutoStart();

    await app.simulateDrive({ speedMs: 4, durationS: 4 });
    await app.simulateDrive({ speedMs: 2, durationS: 1 });
    await app.simulateDrive({ speedMs: 4, durationS: 4 });

    expect(getTrip(app)).toBeNull();
  });

  it('counts again after a signal loss', async () => {
    const app = await launchWithAutoStart();

    await app.simulateDrive({ speedMs: 4, durationS: 2 });
    app.phone.clock.advanceTime(MINUTE_MS);
    await app.simulateDrive({ speedMs: 4, durationS: 2 });

    expect(getTrip(app)).toBeNull();
  });

  it('does not start in the background', async () => {
    const app = await launchWithAutoStart();
    await app.simulateDrive({ speedMs: 10, durationS: 5 });

    app.phone.device.setState({ isForeground: false });
    await app.recorder.handleFixes(collectFixes(app.phone, { speedMs: 10, durationS: 1 }));

    expect(getTrip(app)).toBeNull();
  });
});

describe('after a manual Stop', () => {
  it('starts no trip while the phone keeps moving', async () => {
    const { app } = await startAutomaticTrip();

    await app.recorder.stopTrip();
    await app.simulateDrive({ speedMs: 10, durationS: 60 });

    expect(getTrip(app)).toBeNull();
  });

  it('does not take a tunnel for a standstill', async () => {
    const { app } = await startAutomaticTrip();

    await app.recorder.stopTrip();
    app.phone.clock.advanceTime(2 * MINUTE_MS);
    await app.simulateDrive(DRIVE);

    expect(getTrip(app)).toBeNull();
  });

  it('starts a trip once the phone has been idle', async () => {
    const { app } = await startAutomaticTrip();

    await app.recorder.stopTrip();
    await simulateStandstill(app, 15);
    await app.simulateDrive(DRIVE);

    expect(getTrip(app)).not.toBeNull();
  });

  it('starts the next trip if Stop was pressed at a standstill', async () => {
    const { app } = await startAutomaticTrip();
    await simulateStandstill(app, 15);

    await app.recorder.stopTrip();
    await app.simulateDrive(DRIVE);

    expect(getTrip(app)).not.toBeNull();
  });

  it('starts a trip on leaving the underground car park where Stop was pressed', async () => {
    const { app } = await startAutomaticTrip();
    app.phone.clock.advanceTime(MINUTE_MS);

    await app.recorder.stopTrip();
    app.phone.clock.advanceTime(60 * MINUTE_MS);
    await app.simulateDrive(DRIVE);

    expect(getTrip(app)).not.toBeNull();
  });
});

describe('ending', () => {
  it('saves the trip after 5 idle minutes', async () => {
    const { app, tripId } = await startAutomaticTrip();

    await simulateStandstill(app, 299);
    expect(getTrip(app).id).toBe(tripId);

    await simulateStandstill(app, 3);
    expect(await app.trips.getById(tripId)).toMatchObject({ state: 'finished' });
  });

  it('needs no timers on a locked phone', async () => {
    const { app } = await startAutomaticTrip(createTimerlessPhone());
    app.phone.device.setState({ isForeground: false });

    await simulateStandstill(app, 305);

    expect(getTrip(app)).toBeNull();
    expect(app.phone.device.getState().hasBackgroundUpdates).toBe(false);
  });

  it('counts again after the vehicle moves', async () => {
    const { app, tripId } = await startAutomaticTrip();

    await simulateStandstill(app, 200);
    await app.simulateDrive({ speedMs: 1.5, durationS: 10 });
    await simulateStandstill(app, 200);

    expect(getTrip(app).id).toBe(tripId);
  });

  it('is not postponed by the isolated speeds of a parked receiver', async () => {
    const { app } = await startAutomaticTrip();

    for (let minute = 0; minute < 6; minute += 1) {
      await simulateStandstill(app, 59);
      await app.simulateDrive({ speedMs: 0.7, durationS: 1 });
    }

    expect(getTrip(app)).toBeNull();
  });

  it('allows the next drive to start a new trip', async () => {
    const { app, tripId } = await startAutomaticTrip();
    await simulateStandstill(app, 302);

    await app.simulateDrive(DRIVE);

    expect(getTrip(app).id).not.toBe(tripId);
  });

  it('never ends a trip that was started by hand', async () => {
    const app = await launchWithAutoStart();
    await app.recorder.startTrip();

    await simulateStandstill(app, 310);

    expect(getTrip(app).state).toBe('recording');
  });

  it('never ends a paused trip', async () => {
    const { app } = await startAutomaticTrip();
    await simulateStandstill(app, 10);

    await app.recorder.pauseTrip();
    app.phone.clock.advanceTime(60 * MINUTE_MS);

    expect(getTrip(app).state).toBe('paused');
  });

  it('does not end a trip after the setting is switched off', async () => {
    const { app, tripId } = await startAutomaticTrip();

    await app.settings.update((settings) => ({ ...settings, autoStartTrips: false }));
    await simulateStandstill(app, 310);

    expect(getTrip(app).id).toBe(tripId);
  });

  it('ends a trip that continued after a restart by the OS', async () => {
    const { app: killedApp, tripId } = await startAutomaticTrip();
    killedApp.phone.device.setState({ isForeground: false });
    const app = await launchRuntime(killedApp.phone);
    expect(getTrip(app).id).toBe(tripId);

    await simulateStandstill(app, 310);

    expect(getTrip(app)).toBeNull();
  });
});

describe('without a signal', () => {
  it('continues through a 20-minute tunnel whose first fix afterwards reads 0', async () => {
    const { app, tripId } = await startAutomaticTrip();

    collectFixes(app.phone, { speedMs: 10, durationS: 20 * 60 });
    await simulateStandstill(app, 1);
    await app.simulateDrive(DRIVE);

    expect(getTrip(app).id).toBe(tripId);
  });

  it('continues through network fixes that read 0', async () => {
    const { app, tripId } = await startAutomaticTrip();

    await app.simulateDrive({ speedMs: 0, accuracyM: 800, durationS: 400 });

    expect(getTrip(app).id).toBe(tripId);
  });

  it('continues when a late batch shows that the vehicle drove on', async () => {
    const { app, tripId } = await startAutomaticTrip(createTimerlessPhone());
    await simulateStandstill(app, 20);

    await app.recorder.handleFixes(collectFixes(app.phone, { speedMs: 10, durationS: 400 }));

    expect(getTrip(app).id).toBe(tripId);
  });

  it('ends after 5 minutes if the vehicle was last seen standing', async () => {
    const { app } = await startAutomaticTrip();
    await simulateStandstill(app, 10);

    app.phone.clock.advanceTime(5 * MINUTE_MS);

    expect(getTrip(app)).toBeNull();
  });

  it('ends at its last fix after 30 minutes in an underground car park', async () => {
    const { app, tripId } = await startAutomaticTrip();

    app.phone.clock.advanceTime(30 * MINUTE_MS);
    await flushPromises();

    expect(await app.trips.getById(tripId)).toMatchObject({ state: 'finished', idleS: 0 });
  });

  it('excludes a night underground during which no timer ran', async () => {
    const { app, tripId } = await startAutomaticTrip(createTimerlessPhone());

    app.phone.clock.advanceTime(8 * 60 * MINUTE_MS);
    await app.simulateDrive(DRIVE);

    expect(await app.trips.getById(tripId)).toMatchObject({ state: 'finished', idleS: 0 });
  });
});

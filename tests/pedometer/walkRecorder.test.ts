import { createTestPhone, flushPromises, launchRuntime, recordTrip } from '../support/testPhone';
import { listSavedWalks, recordWalk, simulateWalk } from '../support/walking';

async function launchWalkingApp(phoneOptions) {
  const app = await launchRuntime(createTestPhone(phoneOptions));
  app.walkRecorder.startWalk();
  await simulateWalk(app, { durationS: 20 });
  return app;
}

async function setForeground(app, isForeground) {
  app.phone.device.setState({ isForeground });
  await flushPromises();
}

function getRunningWalk(app) {
  return app.walkRecorder.store.getState().walk;
}

it('saves the totals for the set weight and step length', async () => {
  const app = await launchRuntime();
  await app.settings.update((settings) => ({ ...settings, weightKg: 100, stepLengthM: 0.5 }));

  const { id } = await recordWalk(app, { durationS: 100 });

  expect(await app.walks.getById(id)).toEqual({
    id,
    state: 'finished',
    startedAt: '2027-01-08T17:21:00.000Z',
    endedAt: '2027-01-08T17:22:40.000Z',
    elapsedS: 100,
    steps: 200,
    distanceM: 100,
    kcal: 10,
    maxSpeedMs: 1,
  });
});

it('leaves out the steps before Start', async () => {
  const app = await launchRuntime();
  await recordWalk(app);
  app.phone.clock.advanceTime(1000);
  expect(await recordWalk(app, { durationS: 5 })).toMatchObject({ steps: 10 });
});

it('gives a walk of under 10 s its average speed as the maximum', async () => {
  const walk = await recordWalk(await launchRuntime(), { durationS: 4 });
  expect(walk.maxSpeedMs).toBe(1.5);
});

it('advances the time without steps', async () => {
  const app = await launchWalkingApp();
  app.phone.clock.advanceTime(45_000);
  expect(getRunningWalk(app)).toMatchObject({ elapsedS: 65, steps: 40 });
});

it('keeps the time when the clock is set back', async () => {
  const app = await launchWalkingApp();
  app.phone.clock.setTime(app.phone.clock.now() - 3_600_000);
  await simulateWalk(app, { durationS: 10 });
  expect(await app.walkRecorder.stopWalk()).toMatchObject({ elapsedS: 30, steps: 60 });
});

it('ignores a second Start', async () => {
  const app = await launchWalkingApp();
  app.walkRecorder.startWalk();
  expect(getRunningWalk(app).steps).toBe(40);
});

it('ignores a second Stop', async () => {
  const { walkRecorder } = await launchWalkingApp();
  const results = await Promise.all([walkRecorder.stopWalk(), walkRecorder.stopWalk()]);
  expect(results).toMatchObject([{ steps: 40 }, null]);
});

it.each(['undetermined', 'denied', 'noHardware'])(
  'does not start when access is %s',
  async (motionAccess) => {
    expect(getRunningWalk(await launchWalkingApp({ motionAccess }))).toBeNull();
  },
);

it('does not change a saved walk when the settings change', async () => {
  const app = await launchRuntime();
  const walk = await recordWalk(app);
  await app.settings.update((settings) => ({ ...settings, weightKg: 90, stepLengthM: 1 }));
  expect(await listSavedWalks(await launchRuntime(app.phone))).toEqual([walk]);
});

it('runs a walk and a trip together', async () => {
  const app = await launchWalkingApp();

  const trip = await recordTrip(app, { speedMs: 2, durationS: 30 });
  await simulateWalk(app, { durationS: 10 });

  expect(trip.distanceM).toBeCloseTo(60, 0);
  expect(await app.walkRecorder.stopWalk()).toMatchObject({ steps: 60, elapsedS: 61 });
});

describe('on a phone with a step history', () => {
  async function launchLockedApp() {
    const app = await launchWalkingApp();
    await setForeground(app, false);
    await simulateWalk(app, { durationS: 600 });
    return app;
  }

  it('shows the steps of a locked period when the app returns', async () => {
    const app = await launchLockedApp();
    await setForeground(app, true);
    expect(getRunningWalk(app).steps).toBe(1240);
  });

  it('adds the steps that were not reported before Stop', async () => {
    const app = await launchLockedApp();
    expect(await app.walkRecorder.stopWalk()).toMatchObject({ steps: 1240 });
  });

  it('does not raise the maximum speed for the batch after a locked period', async () => {
    const app = await launchLockedApp();
    await setForeground(app, true);
    await simulateWalk(app, { durationS: 20 });
    expect(getRunningWalk(app).maxSpeedMs).toBe(1.5);
  });

  it('stays stopped when a history query resolves after Stop', async () => {
    const app = await launchLockedApp();
    const lateQuery = Promise.withResolvers();
    jest.spyOn(app.services.stepCounter, 'getStepCount').mockReturnValueOnce(lateQuery.promise);
    await setForeground(app, true);

    const walk = await app.walkRecorder.stopWalk();
    lateQuery.resolve(2000);
    await flushPromises();

    expect(getRunningWalk(app)).toBeNull();
    expect(await listSavedWalks(app)).toEqual([walk]);
  });

  it('saves the reported count when the history query fails', async () => {
    const app = await launchWalkingApp();
    jest.spyOn(app.services.stepCounter, 'getStepCount').mockRejectedValue(new Error('Denied'));
    expect(await app.walkRecorder.stopWalk()).toMatchObject({ steps: 40 });
  });

  it('lets the screen sleep', async () => {
    const { phone } = await launchWalkingApp();
    expect(phone.device.getState().keepAwakeTags).toEqual([]);
  });
});

describe('on a phone that counts only in the foreground', () => {
  const PHONE_OPTIONS = { countsStepsInBackground: false };

  it('keeps the screen awake until Stop', async () => {
    const { phone, walkRecorder } = await launchWalkingApp(PHONE_OPTIONS);
    expect(phone.device.getState().keepAwakeTags).toEqual(['walk']);

    await walkRecorder.stopWalk();
    expect(phone.device.getState().keepAwakeTags).toEqual([]);
  });

  it('keeps a subscription that still reports after the app was hidden', async () => {
    const app = await launchWalkingApp(PHONE_OPTIONS);
    const watchSteps = jest.spyOn(app.services.stepCounter, 'watchSteps');

    await setForeground(app, false);
    await setForeground(app, true);
    await simulateWalk(app, { durationS: 60 });

    expect(watchSteps).not.toHaveBeenCalled();
  });

  it('continues the count after the OS has ended the subscription', async () => {
    const app = await launchRuntime(createTestPhone(PHONE_OPTIONS));
    const watchSteps = jest.spyOn(app.services.stepCounter, 'watchSteps');
    app.walkRecorder.startWalk();
    await simulateWalk(app, { durationS: 20 });

    await setForeground(app, false);
    const [{ value: endSubscription }] = watchSteps.mock.results;
    endSubscription();
    await setForeground(app, true);
    app.phone.clock.advanceTime(12_000);
    await simulateWalk(app, { durationS: 10 });

    expect(getRunningWalk(app).steps).toBe(60);
  });
});

describe('while writes fail', () => {
  async function launchFailingApp() {
    const app = await launchWalkingApp();
    app.phone.device.setState({ areWritesFailing: true });
    await simulateWalk(app, { durationS: 10 });
    return app;
  }

  it('shows a toast and keeps counting', async () => {
    const app = await launchFailingApp();
    expect(app.toasts.getState().toast.message).toMatch(/^Could not save the walk/);
    expect(getRunningWalk(app).steps).toBe(60);
  });

  it('saves each stopped walk at the next automatic retry', async () => {
    const app = await launchFailingApp();
    await app.walkRecorder.stopWalk();
    app.phone.clock.advanceTime(1000);
    await recordWalk(app, { durationS: 5 });

    app.phone.device.setState({ areWritesFailing: false });
    app.phone.clock.advanceTime(5000);
    await flushPromises();

    expect(await listSavedWalks(app)).toMatchObject([{ steps: 10 }, { steps: 60 }]);
  });
});

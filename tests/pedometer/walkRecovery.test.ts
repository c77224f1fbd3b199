import {
  createTestPhone,
  flushPromises,
  launchRuntime,
  startAppProcess,
} from '../support/testPhone';
import { listSavedWalks, simulateWalk } from '../support/walking';

const MINUTE_MS = 60_000;

/** Walks 120 steps from 17:21 to 17:22, then kills the process. Later steps reach only the OS. */
async function crashDuringWalk(phoneOptions) {
  const app = await launchRuntime(createTestPhone(phoneOptions));
  app.walkRecorder.startWalk();
  await simulateWalk(app, { durationS: 60 });
  app.phone.startProcess();
  return app;
}

async function listWalksAfterRelaunch({ phone }) {
  return listSavedWalks(await launchRuntime(phone));
}

it('saves the last count on a phone without a step history', async () => {
  const crashedApp = await crashDuringWalk({ countsStepsInBackground: false });
  await simulateWalk(crashedApp, { durationS: 600 });

  expect(await listWalksAfterRelaunch(crashedApp)).toMatchObject([
    { steps: 120, distanceM: 90, elapsedS: 60, endedAt: '2027-01-08T17:22:00.000Z' },
  ]);
});

describe('with a step history', () => {
  it('adds the walking that went on until the relaunch', async () => {
    const crashedApp = await crashDuringWalk();
    await simulateWalk(crashedApp, { durationS: 1830 });

    expect(await listWalksAfterRelaunch(crashedApp)).toMatchObject([
      { steps: 3780, distanceM: 2835, elapsedS: 1890, maxSpeedMs: 1.5 },
    ]);
  });

  it.each([
    ['continues after a rest of 9 minutes', 9, { steps: 1320, elapsedS: 1200 }],
    ['ends before a rest of 10 minutes', 10, { steps: 720, elapsedS: 360 }],
  ])('%s', async (_name, restMinutes, expectedWalk) => {
    const crashedApp = await crashDuringWalk();
    await simulateWalk(crashedApp, { durationS: 300 });
    crashedApp.phone.clock.advanceTime(restMinutes * MINUTE_MS);
    await simulateWalk(crashedApp, { durationS: 300 });

    expect(await listWalksAfterRelaunch(crashedApp)).toMatchObject([expectedWalk]);
  });

  it('leaves out hours of occasional steps', async () => {
    const crashedApp = await crashDuringWalk();
    for (let minute = 0; minute < 300; minute += 1) {
      crashedApp.phone.clock.advanceTime(MINUTE_MS);
      crashedApp.services.stepCounter.addSteps(20);
    }

    expect(await listWalksAfterRelaunch(crashedApp)).toMatchObject([{ steps: 120, elapsedS: 60 }]);
  });

  it('saves the last count when the history query fails', async () => {
    const { phone } = await crashDuringWalk();
    const { services, loadRuntime } = startAppProcess(phone);
    jest.spyOn(services.stepCounter, 'getStepCount').mockRejectedValue(new Error('Denied'));

    const app = await loadRuntime();
    await flushPromises();

    expect(await listSavedWalks(app)).toMatchObject([{ steps: 120 }]);
  });

  it('includes the steps between a launch by the OS and the user opening the app', async () => {
    const { phone } = await crashDuringWalk();
    phone.device.setState({ isForeground: false });
    const app = await launchRuntime(phone);

    await simulateWalk(app, { durationS: 120 });
    phone.device.setState({ isForeground: true });
    await flushPromises();

    expect(await listSavedWalks(app)).toMatchObject([{ steps: 360 }]);
  });
});

it('says in a toast how far the walk was counted', async () => {
  const crashedApp = await crashDuringWalk();
  await simulateWalk(crashedApp, { durationS: 600 });
  crashedApp.phone.clock.advanceTime(300 * MINUTE_MS);

  const { toasts } = await launchRuntime(crashedApp.phone);

  expect(toasts.getState().toast.message).toMatch(/with 1,320 steps, counted until (17|5):32/);
});

it('reports a recovered trip in the same toast', async () => {
  const app = await launchRuntime();
  app.walkRecorder.startWalk();
  await app.recorder.startTrip();
  await simulateWalk(app, { durationS: 5 });

  const { toasts } = await launchRuntime(app.phone);

  expect(toasts.getState().toast.message).toMatch(/a trip and a walk\. Both were saved/);
});

it('does not recover a walk that starts during the recovery', async () => {
  const { phone } = await crashDuringWalk();
  phone.clock.advanceTime(5 * MINUTE_MS);

  const app = { ...(await startAppProcess(phone).loadRuntime()), phone };
  app.walkRecorder.startWalk();
  await simulateWalk(app, { durationS: 120 });

  expect(await listSavedWalks(app)).toMatchObject([{ steps: 120 }]);
  expect(await app.walks.listUnfinishedWalks()).toMatchObject([{ steps: 240 }]);
});

it('retries the write of a recovered walk', async () => {
  const { phone } = await crashDuringWalk();
  phone.device.setState({ areWritesFailing: true });
  const app = await launchRuntime(phone);

  phone.device.setState({ areWritesFailing: false });
  phone.clock.advanceTime(5000);
  await flushPromises();

  expect(await listSavedWalks(app)).toMatchObject([{ steps: 120 }]);
});

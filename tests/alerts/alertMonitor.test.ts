import * as fc from 'fast-check';
import { convertKmh, launchWithLimits, simulateSpeeds } from '../support/limits';
import { collectFixes } from '../support/testPhone';
import { createTimerlessPhone } from '../support/timerlessPhone';

async function startTripWithLimit(limit, settings = {}, phone = undefined) {
  const app = await launchWithLimits([limit], settings, phone);
  await app.recorder.startTrip();
  return app;
}

function getAlert(app) {
  return app.alerts.store.getState().alert;
}

/** Returns a list that receives the monotonic time of every tone. */
function collectToneTimes({ phone }) {
  const toneTimesMs = [];
  phone.device.subscribe(({ toneCount }, previousState) => {
    if (toneCount > previousState.toneCount) toneTimesMs.push(phone.clock.getMonotonicMs());
  });
  return toneTimesMs;
}

async function deliverFixAfter({ phone, services }, intervalMs, speedKmh) {
  phone.clock.advanceTime(intervalMs);
  const fix = phone.generateFix(phone.clock.now(), { speedMs: convertKmh(speedKmh) });
  await services.location.deliverFixes([fix]);
}

describe('tones', () => {
  it('start with the breach and repeat every 3 s although fixes jitter', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    const toneTimesMs = collectToneTimes(app);

    for (const intervalMs of [1000, 990, 1020, 950, 1010, 980, 990, 1100]) {
      await deliverFixAfter(app, intervalMs, 60);
    }

    expect(toneTimesMs).toEqual([1000, 4000, 7000]);
  });

  it('come with every third jittering fix on a locked phone without timers', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 }, {}, createTimerlessPhone());
    await simulateSpeeds(app, [40]);
    app.phone.device.setState({ isForeground: false });
    const toneTimesMs = collectToneTimes(app);

    for (const intervalMs of [1000, 990, 1020, 950, 1010, 1080, 1050, 900, 990, 960]) {
      await deliverFixAfter(app, intervalMs, 60);
    }

    expect(toneTimesMs).toEqual([2000, 4960, 8100, 10_950]);
  });

  it('are at least 3 s apart however the speed oscillates', async () => {
    const sample = fc.tuple(fc.integer({ min: 100, max: 2500 }), fc.constantFrom(49, 51));
    const property = fc.asyncProperty(fc.array(sample, { minLength: 30 }), async (samples) => {
      const app = await startTripWithLimit({ maxKmh: 50 });
      const toneTimesMs = collectToneTimes(app);

      for (const [intervalMs, speedKmh] of samples)
        await deliverFixAfter(app, intervalMs, speedKmh);

      const intervalsMs = toneTimesMs.slice(1).map((timeMs, index) => timeMs - toneTimesMs[index]);
      expect(intervalsMs).not.toEqual([]);
      expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(3000);
    });
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  it('stay silent during a caution', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });

    await simulateSpeeds(app, [49, 50]);

    expect(app.phone.device.getState()).toMatchObject({ toneCount: 0, vibrationCount: 0 });
  });

  it('stay silent for a breach that ended within a batch', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });

    await app.services.location.deliverFixes([
      ...collectFixes(app.phone, { speedMs: convertKmh(60), durationS: 10 }),
      ...collectFixes(app.phone, { speedMs: convertKmh(45), durationS: 1 }),
    ]);

    expect(app.phone.device.getState().toneCount).toBe(0);
  });

  it('stay silent for a batch that arrives 5 s late', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    await simulateSpeeds(app, [45]);
    const fixes = collectFixes(app.phone, { speedMs: convertKmh(60), durationS: 3 });

    app.phone.clock.advanceTime(5000);
    await app.services.location.deliverFixes(fixes);

    expect(app.phone.device.getState().toneCount).toBe(0);
  });
});

describe('outputs', () => {
  it.each([
    [
      { sound: true, vibrate: true },
      { toneCount: 2, vibrationCount: 2 },
    ],
    [
      { sound: true, vibrate: false },
      { toneCount: 2, vibrationCount: 0 },
    ],
    [
      { sound: false, vibrate: true },
      { toneCount: 0, vibrationCount: 2 },
    ],
  ])('follow the settings %j', async (settings, expectedCounts) => {
    const app = await startTripWithLimit({ maxKmh: 50 }, settings);

    await simulateSpeeds(app, [60, 60, 60, 60]);

    expect(app.phone.device.getState()).toMatchObject(expectedCounts);
  });

  it('can fail without ending the alert or showing a toast', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    app.phone.device.setState({ isAlertOutputFailing: true });

    await simulateSpeeds(app, [60, 60]);

    expect(getAlert(app).kind).toBe('over');
    expect(app.toasts.getState().toast).toBeNull();
  });
});

describe('the alert', () => {
  it('is published in the same call as its speed', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    const fixes = collectFixes(app.phone, { speedMs: convertKmh(60), durationS: 1 });

    const write = app.recorder.handleFixes(fixes);

    expect(getAlert(app).kind).toBe('over');
    await write;
  });

  it('needs a trip', async () => {
    const app = await launchWithLimits([{ maxKmh: 50 }]);

    await simulateSpeeds(app, [60]);

    expect(getAlert(app)).toBeNull();
  });

  it('uses the top speed of the settings', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 }, { topSpeedMs: convertKmh(55) });

    await simulateSpeeds(app, [60]);

    expect(getAlert(app).kind).toBe('top');
  });

  it.each(['pauseTrip', 'stopTrip'])('clears at once on %s', async (command) => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    await simulateSpeeds(app, [60]);

    await app.recorder[command]();

    expect(getAlert(app)).toBeNull();
  });

  it('clears at once when its rule is switched off', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    await simulateSpeeds(app, [60]);

    await app.limits.update(([limit]) => [{ ...limit, enabled: false }]);

    expect(getAlert(app)).toBeNull();
  });

  it('clears 2 s after the speed is back inside, without a further fix', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    await simulateSpeeds(app, [60]);
    await deliverFixAfter(app, 400, 40);

    app.phone.clock.advanceTime(2000);

    expect(getAlert(app)).toBeNull();
  });

  it('clears when the signal is lost', async () => {
    const app = await startTripWithLimit({ maxKmh: 50 });
    await simulateSpeeds(app, [60]);

    app.phone.clock.advanceTime(10_000);

    expect(getAlert(app)).toBeNull();
  });

  it('is never "under" because the signal is lost', async () => {
    const app = await startTripWithLimit({ minKmh: 50 });
    await simulateSpeeds(app, [60]);

    app.phone.clock.advanceTime(30_000);

    expect(app.phone.device.getState().toneCount).toBe(0);
  });

  it('is not "under" after Resume until the minimum has been exceeded again', async () => {
    const app = await startTripWithLimit({ minKmh: 50 });
    await simulateSpeeds(app, [60]);
    await app.recorder.pauseTrip();
    await simulateSpeeds(app, [40]);

    await app.recorder.resumeTrip();
    await simulateSpeeds(app, [45]);
    expect(getAlert(app)).toBeNull();

    await simulateSpeeds(app, [55, 45]);
    expect(getAlert(app).kind).toBe('under');
  });
});

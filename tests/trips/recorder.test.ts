import { collectFixes, createTestPhone, launchRuntime, recordTrip } from '../support/testPhone';

const HOUR_MS = 3_600_000;

let app;

function getState() {
  return app.recorder.store.getState();
}

function driveFor(durationS) {
  return app.simulateDrive({ speedMs: 10, durationS });
}

function collectUndeliveredFixes(durationS) {
  return collectFixes(app.phone, { speedMs: 10, durationS });
}

beforeEach(async () => {
  app = await launchRuntime();
  await driveFor(1);
});

describe('states', () => {
  it('moves through recording, paused, recording and finished', async () => {
    const states = [];
    for (const command of ['startTrip', 'pauseTrip', 'resumeTrip']) {
      await app.recorder[command]();
      states.push(getState().trip.state);
    }
    states.push((await app.recorder.stopTrip()).state);

    expect(states).toEqual(['recording', 'paused', 'recording', 'finished']);
  });

  it('saves one trip after a double Start and a double Stop', async () => {
    await Promise.all([app.recorder.startTrip(), app.recorder.startTrip()]);
    await Promise.all([app.recorder.stopTrip(), app.recorder.stopTrip()]);

    expect(await app.trips.listPage(null, 10)).toHaveLength(1);
  });

  it('names a trip after its weekday and time of day', async () => {
    expect((await recordTrip(app)).name).toBe('Friday evening trip');
  });

  it('keeps a running trip out of History', async () => {
    await app.recorder.startTrip();
    await driveFor(5);

    expect(await app.trips.listPage(null, 10)).toEqual([]);
  });
});

describe('statistics', () => {
  it('splits recording time into moving and idle time and averages over each', async () => {
    await app.recorder.startTrip();
    await driveFor(60);
    await app.simulateDrive({ speedMs: 0, durationS: 40 });

    const trip = await app.recorder.stopTrip();

    expect(trip).toMatchObject({ movingS: 60, idleS: 40, maxSpeedMs: 10 });
    expect(trip.avgSpeedMs).toBe(trip.distanceM / 100);
    expect(trip.movingAvgMs).toBe(trip.distanceM / 60);
  });

  it('gives averages of 0 for a trip of 0 s', async () => {
    await app.recorder.startTrip();

    expect(await app.recorder.stopTrip()).toMatchObject({ avgSpeedMs: 0, movingAvgMs: 0 });
  });

  it('advances the stopwatch without fixes', async () => {
    await app.recorder.startTrip();

    app.phone.clock.advanceTime(42_000);

    expect(getState()).toMatchObject({ stopwatchS: 42, trip: { idleS: 42 } });
  });

  it('does not count the wait for the next fix as idle time', async () => {
    await app.recorder.startTrip();
    await driveFor(5);

    app.phone.clock.advanceTime(3000);

    expect(getState()).toMatchObject({ stopwatchS: 8, trip: { idleS: 0 } });
  });

  it('keeps the durations when the clock is set back', async () => {
    await app.recorder.startTrip();
    await driveFor(30);
    app.phone.clock.setTime(app.phone.clock.now() - HOUR_MS);
    await driveFor(30);

    const trip = await app.recorder.stopTrip();

    expect(trip.movingS + trip.idleS).toBe(60);
    expect(Date.parse(trip.endedAt) - Date.parse(trip.startedAt)).toBe(60_000);
  });

  it.each([-HOUR_MS, HOUR_MS])(
    'records fixes that are %d ms off the device clock',
    async (offsetMs) => {
      app = await launchRuntime(createTestPhone());
      await app.recorder.startTrip();
      for (let second = 0; second <= 20; second += 1) {
        const [fix] = collectUndeliveredFixes(1);
        await app.recorder.handleFixes([{ ...fix, t: fix.t + offsetMs }]);
      }

      expect(getState().trip.distanceM).toBeCloseTo(200, 0);
    },
  );

  it('sorts a batch by time', async () => {
    await app.recorder.startTrip();

    await app.recorder.handleFixes(collectUndeliveredFixes(30).reverse());

    expect(getState().trip.distanceM).toBeCloseTo(300, 0);
  });

  it('leaves out the fixes of a late batch that precede Start', async () => {
    const fixesBeforeStart = collectUndeliveredFixes(8);
    app.phone.clock.advanceTime(1);
    await app.recorder.startTrip();

    await app.recorder.handleFixes([...fixesBeforeStart, ...collectUndeliveredFixes(11)]);

    expect(getState().trip.distanceM).toBeCloseTo(100, 0);
  });
});

describe('pause', () => {
  beforeEach(async () => {
    await app.recorder.startTrip();
    await driveFor(10);
  });

  it('starts a new segment and estimates nothing over the pause', async () => {
    await app.recorder.pauseTrip();
    await driveFor(60);
    await app.recorder.resumeTrip();
    await driveFor(11);

    const trip = await app.recorder.stopTrip();

    const points = await app.trips.listPoints(trip.id);
    expect(new Set(points.map((point) => point.segmentIndex))).toEqual(new Set([0, 1]));
    expect(trip).toMatchObject({ distanceM: expect.closeTo(200, 0), gapDistanceM: 0, pausedS: 60 });
  });

  it('ignores fixes of the pause that arrive in one batch after Resume', async () => {
    await app.recorder.pauseTrip();
    const pauseFixes = collectUndeliveredFixes(30);
    await app.recorder.resumeTrip();

    await app.recorder.handleFixes([...pauseFixes, ...collectUndeliveredFixes(10)]);

    expect(getState().trip.distanceM).toBeCloseTo(200, 0);
  });

  it('ignores fixes of the pause that arrive singly, long after Resume', async () => {
    await app.recorder.pauseTrip();
    const pauseFixes = collectUndeliveredFixes(30);
    await app.recorder.resumeTrip();
    app.phone.clock.advanceTime(20_000);

    for (const fix of pauseFixes) await app.recorder.handleFixes([fix]);

    expect(getState().trip.distanceM).toBeCloseTo(100, 0);
  });

  it('counts fixes from before the pause that arrive during it', async () => {
    const earlierFixes = collectUndeliveredFixes(8);
    app.phone.clock.advanceTime(1);
    await app.recorder.pauseTrip();

    await app.recorder.handleFixes([...earlierFixes, ...collectUndeliveredFixes(5)]);

    expect(getState().trip.distanceM).toBeCloseTo(180, 0);
  });

  it('adds nothing when the clock is set back during the pause', async () => {
    await app.recorder.pauseTrip();
    app.phone.clock.setTime(app.phone.clock.now() - HOUR_MS);

    await driveFor(30);

    expect(getState().trip.distanceM).toBeCloseTo(100, 0);
  });
});

describe('live reading', () => {
  it('shows the speed without a trip', () => {
    expect(getState()).toMatchObject({ speedMs: 10, signal: 'good', trip: null });
  });

  it('keeps the speed until 10 s have passed without a fix', () => {
    app.phone.clock.advanceTime(9999);

    expect(getState()).toMatchObject({ speedMs: 10, signal: 'good' });
  });

  it('shows no signal and a speed of 0 after 10 s without a fix', () => {
    app.phone.clock.advanceTime(10_000);

    expect(getState()).toMatchObject({ speedMs: 0, signal: 'none' });
  });

  it('does not show the speed of a batch that is a minute late', async () => {
    const fixes = collectUndeliveredFixes(5);
    app.phone.clock.advanceTime(60_000);

    await app.recorder.handleFixes(fixes);

    expect(getState()).toMatchObject({ speedMs: 0, signal: 'none' });
  });
});

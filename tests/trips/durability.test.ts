import * as fc from 'fast-check';
import { collectFixes, flushPromises, launchRuntime } from '../support/testPhone';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

const ACTIONS = {
  start: (app) => app.recorder.startTrip(),
  pause: (app) => app.recorder.pauseTrip(),
  resume: (app) => app.recorder.resumeTrip(),
  stop: (app) => app.recorder.stopTrip(),
  drive: (app) => app.recorder.handleFixes(collectFixes(app.phone, { speedMs: 12, durationS: 4 })),
  resetOdometer: (app) => app.odometer.setReading(0),
  failWrites: async (app) => app.phone.device.setState({ areWritesFailing: true }),
  restoreWrites: async (app) => app.phone.device.setState({ areWritesFailing: false }),
  async driveWithOneFailedWrite(app) {
    await ACTIONS.failWrites(app);
    await ACTIONS.drive(app);
    await ACTIONS.restoreWrites(app);
  },
};

/** A kill interrupts its step's action after `microtaskCount` microtasks, often mid-transaction. */
const killArbitrary = fc.record({ microtaskCount: fc.nat(120), isUserLaunch: fc.boolean() });
const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'start', 'drive', 'drive', 'drive'),
  kill: fc.oneof(
    { weight: 5, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: killArbitrary },
  ),
});
const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

function selectRows(app, query) {
  return app.database.read((sql) => sql.getAllAsync(query, []));
}

async function sumStoredDistanceM(app) {
  return (await selectRows(app, 'SELECT TOTAL(distance_m) AS total FROM trips'))[0].total;
}

async function listPointKeys(app) {
  const rows = await selectRows(app, 'SELECT trip_key, sequence, t FROM track_points');
  return rows.map((row) => Object.values(row).join());
}

function relaunchApp({ phone }, isUserLaunch) {
  phone.startProcess();
  phone.device.setState({ isForeground: isUserLaunch, areWritesFailing: false });
  return launchRuntime(phone);
}

/** Returns the app that runs after the step, and whether the action took effect for certain. */
async function runStep(app, { action, kill }) {
  let hasSucceeded = false;
  const completion = ACTIONS[action](app).then(
    () => (hasSucceeded = true),
    () => {},
  );
  if (!kill) {
    await completion;
    await flushPromises();
    return { app, hasSucceeded };
  }
  for (let index = 0; index < kill.microtaskCount; index += 1) await Promise.resolve();
  const nextApp = await relaunchApp(app, kill.isUserLaunch);
  return { app: nextApp, hasSucceeded };
}

/** Runs `steps` and ends with a kill and a launch by the user. */
async function runScenario(steps) {
  let app = await launchRuntime();
  const committedPointKeys = new Set();
  let distanceAtResetM = 0;
  for (const step of steps) {
    const result = await runStep(app, step);
    app = result.app;
    if (step.action === 'resetOdometer' && result.hasSucceeded) {
      distanceAtResetM = await sumStoredDistanceM(app);
    }
    for (const key of await listPointKeys(app)) committedPointKeys.add(key);
  }
  return { app: await relaunchApp(app, true), committedPointKeys, distanceAtResetM };
}

function assertForScenarios(checkOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
    await checkOutcome(await runScenario(steps));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

it('loses no committed point', () =>
  assertForScenarios(async ({ app, committedPointKeys }) => {
    expect(new Set(await listPointKeys(app))).toEqual(committedPointKeys);
  }));

it('counts every stored metre on the odometer exactly once', () =>
  assertForScenarios(async ({ app, distanceAtResetM }) => {
    const expectedM = (await sumStoredDistanceM(app)) - distanceAtResetM;
    expect(app.odometer.getReadingM()).toBeCloseTo(expectedM, 6);
  }));

it('leaves every trip finished, with the points that it counts', () =>
  assertForScenarios(async ({ app }) => {
    const inconsistentTrips = await selectRows(
      app,
      `SELECT id FROM trips WHERE state <> 'finished'
         OR point_count <> (SELECT COUNT(*) FROM track_points WHERE trip_key = key)`,
    );
    expect(inconsistentTrips).toEqual([]);
  }));

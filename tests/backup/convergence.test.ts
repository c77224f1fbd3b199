import * as fc from 'fast-check';
import { addTrip, addWalk, readHistory } from '../support/backupRecords';
import { dropRequest, dropResponse, setUpBackend } from '../support/testBackend';
import { launchRuntime } from '../support/testPhone';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 80;
/** More than the requests of one run. */
const FAULT_COUNT = 2000;

const backend = setUpBackend();

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...['addTrip', 'addTrip', 'addTrip', 'addWalk', 'renameTrip', 'renameTrip'],
    ...['deleteTrip', 'deleteWalk', 'goOffline', 'goOnline', 'goOnline', 'killProcess'],
    ...['synchronize', 'synchronize', 'synchronize'],
  ),
  recordIndex: fc.nat(1000),
  pointCount: fc.nat(700),
});

const faultArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant('none') },
  { weight: 1, arbitrary: fc.constantFrom('dropRequest', 'dropResponse', 'killAfterRequest') },
);

/** An app that is relaunched after each kill. Its requests suffer `faults`, one each. */
function createDevice(initialApp, faults) {
  const { phone } = initialApp;
  let appPromise = Promise.resolve(initialApp);
  let nextKill = Promise.withResolvers();
  let isUserActing = false;

  function killProcess() {
    appPromise = launchRuntime(phone);
    nextKill.resolve();
    nextKill = Promise.withResolvers();
  }

  async function getApp() {
    return (await Promise.race([appPromise, nextKill.promise])) ?? getApp();
  }

  const faultHandlers = {
    none: (forward) => forward(),
    dropRequest,
    dropResponse,
    async killAfterRequest(forward) {
      await forward();
      // The test could not know whether an interrupted user action took effect.
      if (!isUserActing) killProcess();
      dropRequest();
    },
  };
  phone.proxy.interceptRequests(/./, (forward) => faultHandlers[faults.pop() ?? 'none'](forward));

  return {
    phone,
    killProcess,
    async runUserAction(action) {
      isUserActing = true;
      const result = await action(await getApp());
      isUserActing = false;
      return result;
    },
    async synchronize() {
      const { promise: kill } = nextKill;
      await Promise.race([(await getApp()).backup.backUpNow(), kill]);
    },
    /** Ends all faults and returns the running app. */
    recover() {
      isUserActing = true;
      faults.length = 0;
      phone.device.setState({ isOnline: true });
      return getApp();
    },
  };
}

/** Runs one step. `expectedRecords` maps each undeleted record's ID to what the users entered. */
function runStep(device, { action, recordIndex, pointCount }, expectedRecords) {
  function changeRecord(repositoryName, change) {
    return device.runUserAction(async (app) => {
      const records = await app[repositoryName].listPage(null, STEP_COUNT);
      const record = records[recordIndex % records.length];
      if (record) await change(app[repositoryName], record.id);
    });
  }

  async function deleteRecord(repository, id) {
    await repository.deleteById(id);
    expectedRecords.delete(id);
  }

  async function renameTrip(trips, id) {
    const name = `Name ${recordIndex}`;
    await trips.renameById(id, name);
    expectedRecords.get(id)?.renames.push(name);
  }

  async function addRecord(add) {
    const record = await device.runUserAction(add);
    expectedRecords.set(record.id, { record, renames: [] });
  }

  // A distinct start time gives the records an order that does not depend on their random IDs.
  device.phone.clock.advanceTime(recordIndex + 1);
  return {
    addTrip: () => addRecord((app) => addTrip(app, { pointCount })),
    addWalk: () => addRecord(addWalk),
    renameTrip: () => changeRecord('trips', renameTrip),
    deleteTrip: () => changeRecord('trips', deleteRecord),
    deleteWalk: () => changeRecord('walks', deleteRecord),
    goOffline: () => device.phone.device.setState({ isOnline: false }),
    goOnline: () => device.phone.device.setState({ isOnline: true }),
    killProcess: device.killProcess,
    synchronize: device.synchronize,
  }[action]();
}

it.each(SEEDS)('converges after outages, lost responses and kills (seed %i)', async (seed) => {
  const firstApp = await backend.launchSignedIn();
  const { credentials } = firstApp;
  const secondApp = await backend.launchSignedIn({ credentials });
  const steps = await fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  const faults = await fc.sample(faultArbitrary, { seed, numRuns: FAULT_COUNT, unbiased: true });
  const devices = [firstApp, secondApp].map((app) => createDevice(app, faults));
  const expectedRecords = new Map();

  for (const step of steps) {
    await runStep(devices[step.deviceIndex], step, expectedRecords);
  }
  const [first, second] = await Promise.all(devices.map((device) => device.recover()));
  for (const app of [first, second, first, second]) await app.backup.backUpNow();

  const history = await readHistory(first);
  const recordIds = [...history.trips, ...history.walks].map(({ id }) => id);
  expect(recordIds.sort()).toEqual([...expectedRecords.keys()].sort());
  expect(history.trips).not.toEqual([]);
  for (const { id, name, points } of history.trips) {
    const { record, renames } = expectedRecords.get(id);
    expect(points).toHaveLength(record.pointCount);
    expect(renames.length > 0 ? renames : [record.name]).toContain(name);
  }
  expect(await readHistory(second)).toEqual(history);
  expect(await readHistory(await backend.launchSignedIn({ credentials }))).toEqual(history);
  expect(devices.flatMap(({ phone }) => phone.device.getState().loggedErrors)).toEqual([]);
});

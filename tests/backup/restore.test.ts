import { addTrip, addWalk, countRows, listTrips, readHistory } from '../support/backupRecords';
import { setUpBackend } from '../support/testBackend';
import { launchRuntime } from '../support/testPhone';

const backend = setUpBackend();

async function prepareRestore(pointCounts) {
  const oldApp = await backend.launchSignedIn();
  for (const pointCount of pointCounts) await addTrip(oldApp, { pointCount });
  await oldApp.backup.backUpNow();
  const newApp = await launchRuntime(backend.createPhone());
  return { oldApp, newApp, signIn: () => backend.signIn(newApp, oldApp.credentials) };
}

/** Calls `listener` after each transaction that leaves a trip with only some of its points. */
function watchPartialTrip({ database }, listener) {
  const { write } = database;
  const query = "SELECT 1 FROM track_points JOIN trips ON key = trip_key WHERE state = 'restoring'";
  jest.spyOn(database, 'write').mockImplementation(async (task) => {
    const result = await write(task);
    if (await database.read((sql) => sql.getFirstAsync(query, []))) await listener();
    return result;
  });
}

it('brings back every trip and walk, over several feed pages', async () => {
  const { oldApp, newApp, signIn } = await prepareRestore([0, 1, 1201]);
  for (let index = 0; index < 101; index += 1) await addWalk(oldApp);
  await oldApp.backup.backUpNow();

  await signIn();
  await newApp.backup.backUpNow();

  expect(await readHistory(newApp)).toEqual(await readHistory(oldApp));
});

it('brings back a trip at the point limit', async () => {
  const { newApp, signIn } = await prepareRestore([36_000]);

  await signIn();
  await newApp.backup.backUpNow();

  expect(await countRows(newApp, 'track_points')).toBe(36_000);
});

it('leaves the odometer as it is', async () => {
  const { newApp, signIn } = await prepareRestore([100]);
  await signIn();
  await newApp.backup.backUpNow();

  const restartedApp = await launchRuntime(newApp.phone);

  expect(await listTrips(restartedApp)).toHaveLength(1);
  expect(restartedApp.odometer.getReadingM()).toBe(0);
});

it('reports its progress', async () => {
  const { newApp, signIn } = await prepareRestore([3, 3]);
  const reports = new Set();
  newApp.backup.store.subscribe(({ progress }) => progress && reports.add(progress));

  await signIn();
  await newApp.backup.backUpNow();

  expect([...reports]).toEqual([
    { isRestoring: true, completedCount: 0, totalCount: 2 },
    { isRestoring: true, completedCount: 1, totalCount: 2 },
  ]);
});

it('stores a track in short transactions and shows the trip only at the end', async () => {
  const { newApp, signIn } = await prepareRestore([1200]);
  const snapshots = [];
  watchPartialTrip(newApp, async () => {
    snapshots.push([await countRows(newApp, 'track_points'), await listTrips(newApp)]);
  });

  await signIn();
  await newApp.backup.backUpNow();

  expect(snapshots).toEqual([500, 1000, 1200].map((pointCount) => [pointCount, []]));
});

it('resumes after a kill, downloading only the interrupted trip again', async () => {
  const { oldApp, newApp, signIn } = await prepareRestore([1200, 1200]);
  const { promise: restart, resolve } = Promise.withResolvers();
  watchPartialTrip(newApp, async () => {
    if ((await listTrips(newApp)).length === 1) resolve(launchRuntime(newApp.phone));
  });

  await signIn();
  const restartedApp = await restart;
  await restartedApp.backup.backUpNow();

  expect(await readHistory(restartedApp)).toEqual(await readHistory(oldApp));
  expect(newApp.phone.proxy.countRequests(/\/track$/)).toBe(3);
});

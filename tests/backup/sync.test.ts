import { restoreDeviceBackup } from '@waymeter/mobile/src/backup/sync/deviceBackup';
import {
  addTrip,
  addWalk,
  countRows,
  listServerTripNames,
  listTrips,
  readHistory,
} from '../support/backupRecords';
import { setUpBackend, waitUntilPassing } from '../support/testBackend';
import { flushPromises, recordTrip } from '../support/testPhone';

const backend = setUpBackend();

async function launchPair(phoneOptions = {}) {
  const first = await backend.launchSignedIn(phoneOptions);
  return [first, await backend.launchSignedIn({ ...phoneOptions, credentials: first.credentials })];
}

async function synchronizeInOrder(...apps) {
  for (const app of apps) await app.backup.backUpNow();
}

/** Two phones in the background, which have no socket, with one trip on both. */
async function launchPairWithTrip() {
  const [first, second] = await launchPair({ isForeground: false });
  const trip = await addTrip(first);
  await synchronizeInOrder(first, second);
  return { first, second, trip };
}

function listDeviceBackups(app) {
  return app.backup.callApi((client) => client.GET('/api/v1/device-backups'));
}

describe('between two phones', () => {
  it('brings a recorded trip to the other phone without any action there', async () => {
    const [first, second] = await launchPair();

    const trip = await recordTrip(first);

    await waitUntilPassing(async () => expect(await listTrips(second)).toEqual([trip]));
    expect(await readHistory(second)).toEqual(await readHistory(first));
  });

  it('sends a rename without uploading the trip again', async () => {
    const { first, second, trip } = await launchPairWithTrip();

    await first.trips.renameById(trip.id, `Łódź 🚲 "a'; --`);
    await synchronizeInOrder(first, second);

    expect(await listTrips(second)).toMatchObject([{ name: `Łódź 🚲 "a'; --` }]);
    expect(first.phone.proxy.countRequests(/^PUT \/trips/)).toBe(1);
  });

  it('sends nothing back for the changes that it receives', async () => {
    const { first, second, trip } = await launchPairWithTrip();

    await addWalk(first);
    await first.trips.renameById(trip.id, 'Renamed');
    await synchronizeInOrder(first, second);
    await first.trips.deleteById(trip.id);
    await synchronizeInOrder(first, second, second);

    expect(second.phone.proxy.countRequests(/^(PUT|PATCH|DELETE) \/(trips|walks)/)).toBe(0);
  });

  it('keeps the rename that reaches the server last', async () => {
    const { first, second, trip } = await launchPairWithTrip();
    second.phone.device.setState({ isOnline: false });
    await second.trips.renameById(trip.id, 'Sent last');
    await first.trips.renameById(trip.id, 'Sent first');
    await first.backup.backUpNow();

    second.phone.device.setState({ isOnline: true });
    await synchronizeInOrder(second, first);

    expect(await listTrips(first)).toMatchObject([{ name: 'Sent last' }]);
  });

  it('lets a deletion win over a later rename', async () => {
    const { first, second, trip } = await launchPairWithTrip();
    await first.trips.deleteById(trip.id);
    await first.backup.backUpNow();

    await second.trips.renameById(trip.id, 'Too late');
    await synchronizeInOrder(second, first);

    expect(await listTrips(first)).toEqual([]);
    expect(await countRows(second, 'track_points')).toBe(0);
  });

  it('deletes a walk on the other phone', async () => {
    const [first, second] = await launchPair({ isForeground: false });
    const [deletedWalk, keptWalk] = [await addWalk(first), await addWalk(first)];
    await synchronizeInOrder(first, second);

    await second.walks.deleteById(deletedWalk.id);
    await synchronizeInOrder(second, first);

    expect((await readHistory(first)).walks).toEqual([keptWalk]);
  });

  it('does not upload a trip while it is recording', async () => {
    const app = await backend.launchSignedIn();
    await app.recorder.startTrip();
    await app.simulateDrive({ speedMs: 10, durationS: 5 });

    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual([]);
  });

  it('makes no request for a fix', async () => {
    const app = await backend.launchSignedIn({ isForeground: false });
    await app.recorder.startTrip();
    const requestCount = app.phone.proxy.requests.length;

    await app.simulateDrive({ speedMs: 10, durationS: 60 });

    expect(app.phone.proxy.requests).toHaveLength(requestCount);
  });
});

describe('the socket', () => {
  it('is open only in the foreground', async () => {
    const { phone } = await backend.launchSignedIn({ isForeground: false });
    const { sockets } = phone.proxy;
    expect(sockets).toEqual([]);

    phone.device.setState({ isForeground: true });
    await waitUntilPassing(() => expect(sockets[0].readyState).toBe(WebSocket.OPEN));
    const handleClose = jest.fn();
    sockets[0].addEventListener('close', handleClose);

    phone.device.setState({ isForeground: false });
    await waitUntilPassing(() => expect(handleClose).toHaveBeenCalled());
    phone.clock.advanceTime(3600_000);
    await flushPromises();
    expect(sockets).toHaveLength(1);
  });

  it('reconnects after a loss and catches up', async () => {
    const [first, second] = await launchPair();
    second.phone.proxy.sockets[0].close();
    await second.backup.backUpNow();
    await addTrip(first);
    await first.backup.backUpNow();

    second.phone.clock.advanceTime(7500);

    await waitUntilPassing(async () => expect(await listTrips(second)).toHaveLength(1));
    expect(second.phone.proxy.sockets).toHaveLength(2);
  });

  it('refreshes the token and reconnects at once after close code 4401', async () => {
    const { phone } = await backend.launchSignedIn();
    const { sockets, countRequests } = phone.proxy;
    await waitUntilPassing(() => expect(sockets[0].readyState).toBe(WebSocket.OPEN));

    sockets[0].close(4401);

    await waitUntilPassing(() => {
      phone.clock.advanceTime(0);
      expect(sockets).toHaveLength(2);
    });
    expect(countRequests(/refresh/)).toBe(1);
  });
});

describe('the device backup', () => {
  it('follows a change of the settings', async () => {
    const app = await backend.launchSignedIn({ isForeground: false });

    await app.settings.update((settings) => ({ ...settings, unit: 'kn' }));
    app.phone.clock.advanceTime(2000);

    await waitUntilPassing(async () =>
      expect(await listDeviceBackups(app)).toMatchObject([{ settings: { unit: 'kn' } }]),
    );
  });

  it('is neither overwritten by a new phone nor applied to it', async () => {
    const oldApp = await backend.launchSignedIn();
    await oldApp.odometer.setReading(48_213_000);
    await oldApp.backup.backUpNow();

    const newApp = await backend.launchSignedIn({ credentials: oldApp.credentials });

    const readings = (await listDeviceBackups(newApp)).map(({ odometerM }) => odometerM);
    expect(readings.sort()).toEqual([0, 48_213_000]);
    expect(newApp.odometer.getReadingM()).toBe(0);
  });

  it('restores every setting, the limits and the odometer on request', async () => {
    const [oldApp, newApp] = await launchPair();
    const createdAt = '2027-01-08T17:21:00.000Z';
    const limit = { id: 'town', label: 'Town', minMs: null, maxMs: 13.9, enabled: true, createdAt };
    await oldApp.settings.update((settings) => ({ ...settings, unit: 'mph', weightKg: 81.5 }));
    await oldApp.limits.update(() => [limit]);
    await oldApp.odometer.setReading(1_000_000);
    await recordTrip(oldApp, { speedMs: 10, durationS: 10 });
    await oldApp.backup.backUpNow();

    const oldBackup = (await listDeviceBackups(newApp)).find(({ odometerM }) => odometerM > 0);
    await restoreDeviceBackup(newApp, oldBackup);

    expect(oldBackup.settings).toEqual(oldApp.settings.getState());
    expect(newApp.settings.getState()).toEqual(oldApp.settings.getState());
    expect(newApp.limits.getState()).toEqual([limit]);
    expect(newApp.odometer.getReadingM()).toBeCloseTo(1_000_100, 0);
  });
});

import {
  addTrip,
  addWalk,
  listServerTripNames,
  listTrips,
  readHistory,
} from '../support/backupRecords';
import { setUpBackend } from '../support/testBackend';

const backend = setUpBackend();

describe('after the server has gone back to an older dump', () => {
  /** Leaves the phone believing that the server has confirmed what `makeChanges` does. */
  async function loseChanges(app, makeChanges) {
    await app.backup.backUpNow();
    app.phone.device.setState({ isOnline: false });
    await makeChanges();
    await app.database.write((sql) =>
      sql.execAsync(`
        DELETE FROM pending_changes;
        UPDATE record_links SET feed_state = 'confirmed';
        UPDATE backup_accounts SET cursor = 'unknown-to-the-server';
      `),
    );
    app.phone.device.setState({ isOnline: true });
    await app.backup.backUpNow();
  }

  it('resends only the records that the server lacks', async () => {
    const app = await backend.launchInBackground();
    await addTrip(app, { name: 'Kept' });

    await loseChanges(app, () => Promise.all([addTrip(app, { name: 'Lost' }), addWalk(app)]));

    expect(app.phone.proxy.countRequests(/^PUT \/(trips|walks)/)).toBe(3);
    expect(await readHistory(await backend.launchInBackground(app.credentials))).toEqual(
      await readHistory(app),
    );
  });

  it('resends a tombstone and does not restore the deleted trip', async () => {
    const app = await backend.launchInBackground();
    const trip = await addTrip(app);

    await loseChanges(app, () => app.trips.deleteById(trip.id));

    expect(await listServerTripNames(app)).toEqual([]);
    expect(await listTrips(app)).toEqual([]);
  });

  it('resends a name', async () => {
    const app = await backend.launchInBackground();
    const trip = await addTrip(app, { name: 'Old name' });

    await loseChanges(app, () => app.trips.renameById(trip.id, 'New name'));

    expect(await listServerTripNames(app)).toEqual(['New name']);
  });

  it('resends an acknowledged upload that never appears in the feed', async () => {
    const app = await backend.launchInBackground();
    const stopIntercepting = app.phone.proxy.interceptRequests(
      /^PUT \/trips/,
      () => new Response('{}'),
    );
    await addTrip(app, { name: 'Lost' });
    await app.backup.backUpNow();
    stopIntercepting();

    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['Lost']);
  });
});

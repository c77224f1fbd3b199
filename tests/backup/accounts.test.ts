import { createCredentials, registerAccount } from '@waymeter/dev/node/disposableBackend';
import {
  addOtherAccountRecords,
  countOtherAccountRecords,
} from '@waymeter/mobile/src/backup/sync/otherAccountRecords';
import { addTrip, addWalk, listServerTripNames, listTrips } from '../support/backupRecords';
import {
  createErrorResponse,
  dropRequest,
  dropResponse,
  expireAccessToken,
  setUpBackend,
  waitUntilPassing,
} from '../support/testBackend';
import { flushPromises, launchRuntime, recordTrip, startAppProcess } from '../support/testPhone';

const backend = setUpBackend();

function getSession(app) {
  return app.backup.store.getState().session;
}

function listDevices(app) {
  return app.backup.callApi((client) => client.GET('/api/v1/devices'));
}

async function readSecrets({ services }) {
  return JSON.parse(await services.secureStorage.getItem('backupSecrets'));
}

/** Does everything that starts a synchronisation while signed in. */
async function exerciseApp(phone) {
  const app = await launchRuntime(phone);
  const trip = await recordTrip(app);
  await addWalk(app);
  await app.trips.renameById(trip.id, 'Renamed');
  await app.trips.deleteById(trip.id);
  await app.odometer.setReading(1000);
  phone.device.setState({ isForeground: false, isOnline: false });
  phone.device.setState({ isForeground: true, isOnline: true });
  phone.clock.advanceTime(3600_000);
  await app.backup.backUpNow();
  await flushPromises();
}

describe('the signed-out app', () => {
  it('makes no request before a sign-in', async () => {
    const phone = backend.createPhone();

    await exerciseApp(phone);

    expect(phone.proxy).toMatchObject({ requests: [], sockets: [] });
  });

  it('makes no request once its sign-out has reached the server', async () => {
    const app = await backend.launchSignedIn({ isForeground: false });
    await app.backup.signOut();
    await waitUntilPassing(async () =>
      expect(await readSecrets(app)).toMatchObject({ tokens: null, revocations: [] }),
    );
    app.phone.proxy.requests.length = 0;
    app.phone.device.setState({ isForeground: true });

    await exerciseApp(app.phone);

    expect(app.phone.proxy).toMatchObject({ requests: [], sockets: [] });
  });
});

describe('the server check', () => {
  it.each([
    ['wrong_service', 'a web page', () => new Response('<html></html>')],
    ['wrong_service', 'a 404', () => new Response('Not found', { status: 404 })],
    ['wrong_service', 'another API', () => Response.json({ service: 'other' })],
    ['incompatible_version', 'v2', () => Response.json({ service: 'waymeter', apiVersion: 2 })],
    ['service_unavailable', 'a 502', () => new Response('Bad gateway', { status: 502 })],
    ['unreachable', 'no response', dropRequest],
  ])('reports %s for %s and lets no credential out', async (code, _, handler) => {
    const { backup, phone } = await launchRuntime(backend.createPhone());
    phone.proxy.interceptRequests(/version/, handler);

    await expect(backup.selectServer(backend.origin)).rejects.toMatchObject({ code });
    await expect(backup.signIn(createCredentials())).rejects.toThrow('selectServer');

    expect(phone.proxy.requests).toEqual(['GET /version']);
  });
});

describe('tokens', () => {
  it('are refreshed once for concurrent 401s', async () => {
    const app = await backend.launchSignedIn({ isForeground: false });
    expireAccessToken(app.phone, /devices/);

    const results = await Promise.all([listDevices(app), listDevices(app), listDevices(app)]);

    expect(results.flat()).toHaveLength(3);
    expect(app.phone.proxy.countRequests(/refresh/)).toBe(1);
  });

  it.each([
    ['is lost', dropRequest],
    ['loses its response', dropResponse],
    ['meets a server failure', () => createErrorResponse(503, 'service_unavailable')],
    ['gets a 401 from a proxy', () => new Response('Unauthorised', { status: 401 })],
  ])('survive a refresh that %s', async (_, handler) => {
    const app = await backend.launchSignedIn({ isForeground: false });
    expireAccessToken(app.phone, /devices/);
    const stopIntercepting = app.phone.proxy.interceptRequests(/refresh/, handler);
    await expect(listDevices(app)).rejects.toThrow();

    stopIntercepting();
    await flushPromises();

    expect(await listDevices(app)).toHaveLength(1);
  });

  it('survive a keychain that cannot be read at first', async () => {
    const { phone } = await backend.launchSignedIn({ isForeground: false });
    const { services, loadRuntime } = startAppProcess(phone);
    const getItemSpy = jest.spyOn(services.secureStorage, 'getItem');
    getItemSpy.mockRejectedValue(new Error('User interaction is not allowed'));
    const app = await loadRuntime();
    await app.backup.backUpNow();
    expect(app.backup.store.getState().syncError).toMatchObject({ code: 'token_storage_failed' });

    getItemSpy.mockRestore();

    expect(await listDevices(app)).toHaveLength(1);
  });

  it('are discarded by a new installation', async () => {
    const app = await backend.launchSignedIn();
    jest.spyOn(app.phone.keyValueStorage, 'getItem').mockResolvedValue(null);

    const reinstalledApp = await launchRuntime(app.phone);

    expect(await readSecrets(reinstalledApp)).toMatchObject({ tokens: null, revocations: [] });
    expect(getSession(reinstalledApp).state).toBe('expired');
  });
});

describe('the end of a session', () => {
  it('is noticed by a revoked device, which keeps its trips', async () => {
    const app = await backend.launchSignedIn();
    const trip = await addTrip(app);
    const otherApp = await backend.launchSignedIn({ credentials: app.credentials });

    await otherApp.backup.callApi((client) => client.DELETE('/api/v1/devices'));

    await waitUntilPassing(() => expect(getSession(app).state).toBe('expired'));
    expect(await listTrips(app)).toEqual([trip]);
  });

  it('reaches the server later after an offline sign-out', async () => {
    const app = await backend.launchSignedIn();
    const otherApp = await backend.launchSignedIn({ credentials: app.credentials });
    app.phone.device.setState({ isOnline: false });
    await app.backup.signOut();
    await launchRuntime(app.phone);
    expect(await listDevices(otherApp)).toHaveLength(2);

    app.phone.device.setState({ isOnline: true });

    await waitUntilPassing(async () => expect(await listDevices(otherApp)).toHaveLength(1));
  });

  it('does not happen when the account deletion is refused', async () => {
    const app = await backend.launchSignedIn();

    const deletion = app.backup.deleteAccount('not-the-password');

    await expect(deletion).rejects.toMatchObject({ code: 'wrong_password' });
    expect(await listDevices(app)).toHaveLength(1);
  });
});

describe('ownership', () => {
  async function launchAfterSignOut() {
    const app = await backend.launchSignedIn();
    const trip = await addTrip(app, { name: 'First account' });
    await addWalk(app);
    await app.backup.backUpNow();
    await app.backup.signOut();
    return { app, trip };
  }

  async function switchAccount(app, credentials) {
    await app.backup.signOut();
    if (credentials) await backend.signIn(app, credentials);
    else await registerAccount(backend, app.backup);
    await app.backup.backUpNow();
  }

  it('uploads only the records of no account at sign-in', async () => {
    const { app } = await launchAfterSignOut();
    await addTrip(app, { name: 'No account' });

    await switchAccount(app);

    expect(await listServerTripNames(app)).toEqual(['No account']);
    expect(await countOtherAccountRecords(app, getSession(app).accountKey)).toEqual([
      { kind: 'trip', recordCount: 1 },
      { kind: 'walk', recordCount: 1 },
    ]);
  });

  it("uploads another account's records after the confirmation", async () => {
    const { app } = await launchAfterSignOut();
    await switchAccount(app);

    await addOtherAccountRecords(app, getSession(app).accountKey);
    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['First account']);
    expect(await countOtherAccountRecords(app, getSession(app).accountKey)).toEqual([]);
  });

  it('keeps an unsent trip for the account under which it was recorded', async () => {
    const app = await backend.launchSignedIn();
    app.phone.device.setState({ isOnline: false });
    await addTrip(app, { name: 'Unsent' });
    await app.backup.signOut();
    app.phone.device.setState({ isOnline: true });

    await switchAccount(app);
    expect(await listServerTripNames(app)).toEqual([]);

    await switchAccount(app, app.credentials);
    expect(await listServerTripNames(app)).toEqual(['Unsent']);
  });

  it.each([
    ['rename', (trips, id) => trips.renameById(id, 'Renamed'), ['Renamed']],
    ['deletion', (trips, id) => trips.deleteById(id), []],
  ])('sends a signed-out %s to its own account only', async (_, changeTrip, expectedNames) => {
    const { app, trip } = await launchAfterSignOut();
    await changeTrip(app.trips, trip.id);

    await switchAccount(app);
    expect(app.phone.proxy.countRequests(/^(PATCH|DELETE)/)).toBe(0);

    await switchAccount(app, app.credentials);
    expect(await listServerTripNames(app)).toEqual(expectedNames);
  });

  it('gives no record to an account that was never verified', async () => {
    const app = await launchRuntime(backend.createPhone());
    await addTrip(app, { name: 'A' });
    await app.backup.selectServer(backend.origin);
    await app.backup.createAccount(createCredentials());

    await switchAccount(app);

    expect(await listServerTripNames(app)).toEqual(['A']);
  });

  it("keeps a deleted account's trips and frees them for the next account", async () => {
    const app = await backend.launchSignedIn();
    await addTrip(app, { name: 'A' });
    await app.backup.backUpNow();

    await app.backup.deleteAccount(app.credentials.password);
    await switchAccount(app);

    expect(await listServerTripNames(app)).toEqual(['A']);
  });
});

import { registerAccount } from '@waymeter/dev/node/disposableBackend';
import { addTrip, countRows, listServerTripNames, listTrips } from '../support/backupRecords';
import {
  createErrorResponse,
  dropRequest,
  dropResponse,
  setUpBackend,
  waitUntilPassing,
} from '../support/testBackend';
import { flushPromises, launchRuntime, recordTrip } from '../support/testPhone';

const backend = setUpBackend();

function waitForServerTrips(app, names) {
  return waitUntilPassing(async () => expect(await listServerTripNames(app)).toEqual(names));
}

/** Answers the upload of each trip that is named `Bad` with `createResponse()`. */
function failBadTrips(app, createResponse) {
  return app.phone.proxy.interceptRequests(/^PUT \/trips/, async (forward, request) => {
    const fields = await request.clone().formData();
    return fields.get('name') === 'Bad' ? createResponse() : forward();
  });
}

async function addTripsOffline(app, names) {
  app.phone.device.setState({ isOnline: false });
  for (const name of names) await addTrip(app, { name });
  await app.backup.backUpNow();
}

describe('the queue', () => {
  it('rolls back with the change that failed', async () => {
    const app = await backend.launchInBackground();
    const trip = await addTrip(app);
    await app.backup.backUpNow();

    app.phone.device.setState({ areWritesFailing: true });
    await expect(app.trips.deleteById(trip.id)).rejects.toThrow('disk is full');

    expect(await countRows(app, 'pending_changes')).toBe(0);
  });

  it('counts what waits while offline', async () => {
    const app = await backend.launchInBackground();

    await addTripsOffline(app, ['A', 'B']);

    expect(app.backup.store.getState()).toMatchObject({
      outgoingCount: 2,
      syncError: { code: 'offline' },
    });
  });

  it('survives a kill and is sent on reconnection', async () => {
    const app = await backend.launchInBackground();
    await addTripsOffline(app, ['A']);
    const restartedApp = await launchRuntime(app.phone);

    app.phone.device.setState({ isOnline: true });

    await waitForServerTrips(restartedApp, ['A']);
  });

  it('is sent on foreground', async () => {
    const app = await backend.launchInBackground();
    const stopIntercepting = app.phone.proxy.interceptRequests(/./, dropRequest);
    await addTrip(app, { name: 'A' });
    await app.backup.backUpNow();
    stopIntercepting();

    app.phone.device.setState({ isForeground: true });

    await waitForServerTrips(app, ['A']);
  });

  it('includes a trip that was recovered after a crash', async () => {
    const app = await backend.launchSignedIn();
    await app.recorder.startTrip();
    await app.simulateDrive({ speedMs: 10, durationS: 5 });

    const restartedApp = await launchRuntime(app.phone);

    await waitForServerTrips(restartedApp, ['Friday evening trip']);
  });

  it.each(['PUT', 'PATCH'])('keeps a rename that is made during a %s', async (method) => {
    const app = await backend.launchInBackground();
    const stopIntercepting = app.phone.proxy.interceptRequests(
      new RegExp(`^${method} /trips`),
      async (forward) => {
        stopIntercepting();
        await app.trips.renameById(trip.id, 'Second name');
        return forward();
      },
    );

    const trip = await addTrip(app);
    await app.trips.renameById(trip.id, 'First name');
    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['Second name']);
  });

  it('does not recreate a trip that is deleted during its upload', async () => {
    const app = await backend.launchInBackground();
    app.phone.proxy.interceptRequests(/^PUT \/trips/, async (forward) => {
      await app.trips.deleteById(trip.id);
      return dropResponse(forward);
    });

    const trip = await addTrip(app);
    await app.backup.backUpNow();
    await app.backup.backUpNow();

    expect(await listTrips(app)).toEqual([]);
    expect(await listServerTripNames(app)).toEqual([]);
  });

  it('does not repeat an upload whose response was lost', async () => {
    const app = await backend.launchInBackground();
    app.phone.proxy.interceptRequests(/^PUT \/trips/, dropResponse);

    await addTrip(app);
    await app.backup.backUpNow();
    await app.backup.backUpNow();

    expect(app.phone.proxy.countRequests(/^PUT \/trips/)).toBe(1);
    expect(app.backup.store.getState()).toMatchObject({ outgoingCount: 0, syncError: null });
  });
});

describe('retries', () => {
  async function measureRetryDelayS({ phone }) {
    const requestCount = phone.proxy.requests.length;
    let delayS = 0;
    for (; phone.proxy.requests.length === requestCount; delayS += 1) {
      phone.clock.advanceTime(1000);
      await flushPromises();
    }
    return delayS;
  }

  it('back off from 5 seconds to 15 minutes', async () => {
    const app = await backend.launchInBackground();
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    app.phone.proxy.interceptRequests(/./, dropRequest);
    await app.backup.backUpNow();

    const delaysS = [];
    while (delaysS.length < 10) delaysS.push(await measureRetryDelayS(app));
    randomSpy.mockRestore();

    expect(delaysS).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  it('respect Retry-After', async () => {
    const app = await backend.launchInBackground();
    app.phone.proxy.interceptRequests(/./, () =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': '120' }),
    );

    await app.backup.backUpNow();

    expect(await measureRetryDelayS(app)).toBe(120);
  });

  it('follow a request that times out after 30 seconds', async () => {
    const app = await backend.launchInBackground();
    app.phone.proxy.interceptRequests(
      /./,
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const synchronization = app.backup.backUpNow();
    await flushPromises();

    app.phone.clock.advanceTime(30_000);
    await synchronization;

    expect(app.backup.store.getState().syncError).toMatchObject({ code: 'unreachable' });
  });
});

describe('a failing record', () => {
  it.each([
    ['quota_exceeded', () => createErrorResponse(403, 'quota_exceeded')],
    ['body_too_large', () => new Response('<h1>Too large</h1>', { status: 413 })],
  ])('blocks no other when it is rejected with %s', async (rejectionCode, createResponse) => {
    const app = await backend.launchInBackground();
    failBadTrips(app, createResponse);

    for (const name of ['A', 'Bad', 'C']) await addTrip(app, { name });
    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['A', 'C']);
    expect(app.backup.store.getState()).toMatchObject({ rejectedCount: 1, rejectionCode });
  });

  it('blocks no other when it makes the server fail', async () => {
    const app = await backend.launchInBackground();
    failBadTrips(app, () => createErrorResponse(500, 'internal_error'));
    await addTripsOffline(app, ['A', 'Bad', 'C']);

    app.phone.device.setState({ isOnline: true });
    await app.backup.backUpNow();
    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['A', 'C']);
  });

  it('is not sent again with later changes once it is rejected', async () => {
    const app = await backend.launchInBackground();
    const { id } = await addTrip(app, { name: 'Too long'.repeat(20) });
    await waitUntilPassing(() => expect(app.backup.store.getState().rejectedCount).toBe(1));

    await addTrip(app, { name: 'A' });
    await waitForServerTrips(app, ['A']);
    await waitUntilPassing(() => expect(app.backup.store.getState().isSyncing).toBe(false));

    expect(app.phone.proxy.countRequests(new RegExp(id))).toBe(1);
  });

  it('is sent again on Retry', async () => {
    const app = await backend.launchInBackground();
    const stopFailing = failBadTrips(app, () => createErrorResponse(403, 'quota_exceeded'));
    await addTrip(app, { name: 'Bad' });
    await app.backup.backUpNow();
    stopFailing();

    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['Bad']);
  });

  it('blocks no other download when its track is missing', async () => {
    const oldApp = await backend.launchInBackground();
    const newApp = await backend.launchInBackground(oldApp.credentials);
    const [intactTrip, damagedTrip] = [await addTrip(oldApp), await addTrip(oldApp)];
    await oldApp.backup.backUpNow();
    newApp.phone.proxy.interceptRequests(new RegExp(damagedTrip.id), () =>
      createErrorResponse(404, 'not_found'),
    );

    await newApp.backup.backUpNow();

    expect(await listTrips(newApp)).toEqual([intactTrip]);
  });

  it('blocks no trip when it is the device backup', async () => {
    const app = await backend.launchInBackground();
    app.phone.proxy.interceptRequests(/device-backups/, () =>
      createErrorResponse(403, 'quota_exceeded'),
    );

    await addTrip(app, { name: 'A' });
    await app.backup.backUpNow();

    expect(await listServerTripNames(app)).toEqual(['A']);
  });
});

it('starts and records a trip while the server never answers', async () => {
  const app = await launchRuntime(backend.createPhone());
  await registerAccount(backend, app.backup);
  app.phone.proxy.interceptRequests(/./, () => new Promise(() => {}));

  const restartedApp = await launchRuntime(app.phone);
  const trip = await recordTrip(restartedApp);

  expect(await listTrips(restartedApp)).toEqual([trip]);
});

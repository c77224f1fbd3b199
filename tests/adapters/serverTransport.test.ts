import { createApiCaller } from '@waymeter/mobile/src/backup/api/apiClient';
import { createAddressSchema } from '@waymeter/mobile/src/backup/api/serverAddress';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { addTrip, addWalk, readHistory } from '../support/backupRecords';
import { installPhoneNetworking } from '../support/phoneNetworking';
import { expireAccessToken, setUpBackend } from '../support/testBackend';
import { launchRuntime } from '../support/testPhone';

installPhoneNetworking();
const backend = setUpBackend();

describe("with the phone's fetch, Request, FormData and Blob", () => {
  async function launchWithSecondPhone() {
    const app = await backend.launchSignedIn({ isForeground: false });
    return [app, await backend.launchSignedIn({ credentials: app.credentials })];
  }

  /** Calls a local server that handles the request with `handleRequest`. */
  async function callFaultyServer(handleRequest) {
    const { services, phone } = await launchRuntime(backend.createPhone());
    const server = createServer((request, response) => handleRequest({ request, response, phone }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${server.address().port}`;
    const callApi = createApiCaller(services, { origin });
    return callApi((client) => client.GET('/api/v1/version')).finally(() => {
      server.close();
      server.closeAllConnections();
    });
  }

  it("runs on React Native's and Expo's classes, not Node's", async () => {
    expect(await fetch(`${backend.origin}/api/v1/version`)).not.toBeInstanceOf(Response);
    expect(new Request(backend.origin)).not.toHaveProperty('redirect');
    expect(new FormData()).toHaveProperty('getParts');
    expect(new Blob(['text'])).not.toHaveProperty('arrayBuffer');
  });

  it('uploads, renames and restores records without changing them', async () => {
    const [app, secondApp] = await launchWithSecondPhone();
    await addTrip(app, { pointCount: 1200, name: 'Łódź 🚲' });
    await addWalk(app);
    await app.trips.renameById((await addTrip(app)).id, '東京');

    await app.backup.backUpNow();
    await secondApp.backup.backUpNow();

    expect(await readHistory(secondApp)).toEqual(await readHistory(app));
  });

  it.each([
    ['multipart', /^PUT \/trips/, addTrip],
    ['JSON', /^PUT \/walks/, addWalk],
  ])('sends a %s body again after a 401', async (_, pattern, addRecord) => {
    const [app, secondApp] = await launchWithSecondPhone();
    expireAccessToken(app.phone, pattern);

    await addRecord(app);
    await app.backup.backUpNow();
    await secondApp.backup.backUpNow();

    expect(app.phone.proxy.countRequests(pattern)).toBe(2);
    expect(await readHistory(secondApp)).toEqual(await readHistory(app));
  });

  it('aborts a request at its timeout', async () => {
    const call = callFaultyServer(({ phone }) => phone.clock.advanceTime(30_000));

    await expect(call).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('follows no redirect', async () => {
    const requestedPaths = [];

    const call = callFaultyServer(({ request, response }) => {
      requestedPaths.push(request.url);
      response.writeHead(307, { Location: '/elsewhere' }).end();
    });

    await expect(call).rejects.toMatchObject({ code: 'unreachable' });
    expect(requestedPaths).toEqual(['/api/v1/version']);
  });
});

describe("a server address, with the phone's URL parser,", () => {
  const schema = createAddressSchema('http://localhost:8000');

  it.each([
    ['backup.example.com', 'https://backup.example.com'],
    ['  HTTPS://Backup.Example.com/ ', 'https://backup.example.com'],
    ['https://backup.example.com:443/docs?a=1#b', 'https://backup.example.com'],
    ['backup.example.com:8443', 'https://backup.example.com:8443'],
    ['http://localhost:8000/', 'http://localhost:8000'],
  ])('reads %j as %s', (address, expectedOrigin) => {
    expect(schema.parse(address)).toBe(expectedOrigin);
  });

  it.each([
    [' ', /Enter your server/],
    ['backup example.com', /spaces/],
    ['https://', /such as/],
    ['example.com:port', /such as/],
    ['http://backup.example.com', /https:/],
    ['http://localhost:8001', /https:/],
    ['ftp://backup.example.com', /https:/],
    ['name@example.com', /without a name/],
  ])('refuses %j', (address, expectedMessage) => {
    expect(schema.safeParse(address).error.issues[0].message).toMatch(expectedMessage);
  });
});

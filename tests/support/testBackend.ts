import { registerAccount, startDisposableBackend } from '@waymeter/dev/node/disposableBackend';
import { setTimeout } from 'node:timers/promises';
import { createTestPhone, launchRuntime } from './testPhone';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/** Repeats `assertion` until it passes. It uses real time, also under Jest's fake timers. */
export async function waitUntilPassing(assertion, waitForDelay = setTimeout) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    try {
      return await assertion();
    } catch {
      await waitForDelay(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}

/**
 * A phone's route to the server. `requests` logs lines such as `PUT /trips/ID`.
 * `interceptRequests(pattern, handler)` passes matching requests to `handler(forward, request)`,
 * and returns a function that ends this.
 */
function createProxy(transport) {
  const interceptors = new Set();
  const requests = [];
  const sockets = [];

  return {
    requests,
    sockets,
    interceptRequests(pattern, handler) {
      const interceptor = { pattern, handler };
      interceptors.add(interceptor);
      return () => interceptors.delete(interceptor);
    },
    countRequests: (pattern) => requests.filter((line) => pattern.test(line)).length,
    serverTransport: {
      developmentOrigin: transport.developmentOrigin,
      async fetch(request, init) {
        const line = `${request.method} ${request.url.split('/api/v1')[1]}`;
        requests.push(line);
        const forward = () => transport.fetch(request, init);
        const interceptor = [...interceptors].find(({ pattern }) => pattern.test(line));
        return interceptor ? interceptor.handler(forward, request) : forward();
      },
      openWebSocket(url) {
        sockets.push(transport.openWebSocket(url));
        return sockets.at(-1);
      },
    },
  };
}

/** Runs a real backend for the tests of the calling file, and kills their phones after each. */
export function setUpBackend(transportOverrides = {}) {
  const phones = [];

  const backend = {
    /** Returns a test phone whose `proxy` leads to the backend. */
    createPhone(options = {}) {
      const proxy = createProxy({ ...backend.serverTransport, ...transportOverrides });
      const phone = createTestPhone({ ...options, serverTransport: proxy.serverTransport });
      phones.push(phone);
      return { ...phone, proxy };
    },
    async signIn(app, credentials) {
      await app.backup.selectServer(backend.origin);
      await app.backup.signIn(credentials);
    },
    /** Launches a new phone, signs it in to `credentials` or a new account, and synchronises it. */
    async launchSignedIn({ credentials, ...phoneOptions } = {}) {
      const app = await launchRuntime(backend.createPhone(phoneOptions));
      if (credentials) await backend.signIn(app, credentials);
      else credentials = await registerAccount(backend, app.backup);
      await app.backup.backUpNow();
      return { ...app, credentials };
    },
    /** In the background there is no socket, so only the test starts a synchronisation. */
    launchInBackground: (credentials) =>
      backend.launchSignedIn({ credentials, isForeground: false }),
  };

  beforeAll(async () => {
    Object.assign(backend, await startDisposableBackend());
  });
  afterEach(() => {
    for (const phone of phones.splice(0)) phone.startProcess();
  });
  afterAll(() => backend.stop?.());
  return backend;
}

/** Returns an error response in the server's format. */
export function createErrorResponse(status, code, headers = {}) {
  return new Response(JSON.stringify({ code, requestId: 'test' }), { status, headers });
}

/** A request handler for a request that never arrives. */
export function dropRequest() {
  throw new TypeError('Network request failed');
}

/** A request handler for a request that arrives, but whose response does not. */
export async function dropResponse(forward) {
  await forward();
  dropRequest();
}

/** Makes the server refuse the phone's access token on matching requests until it is refreshed. */
export function expireAccessToken({ proxy }, pattern) {
  const refreshCount = proxy.countRequests(/refresh/);
  proxy.interceptRequests(pattern, (forward, { headers }) => {
    if (proxy.countRequests(/refresh/) === refreshCount) headers.set('Authorization', 'Bearer old');
    return forward();
  });
}

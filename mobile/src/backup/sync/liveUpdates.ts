import type { CancelTimeout } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { ApiError } from '../api/apiError';
import { computeBackoffMs } from './backoff';

const CLOSE_CODE_UNAUTHORIZED = 4401;
/** Short, because the socket is open only while the user is looking at the app. */
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdateOptions {
  origin: string;
  signal: AbortSignal;
  getAccessToken(): Promise<string>;
  renewAccessToken(refusedToken: string): Promise<string>;
  /** Called when the feed may have advanced. */
  onChange(): void;
}

/** Keeps one socket open, reconnecting with backoff. Returns the function that closes it. */
function maintainSocket(
  { clock, serverTransport, logError }: Services,
  { origin, getAccessToken, renewAccessToken, onChange }: LiveUpdateOptions,
): () => void {
  const url = `${origin.replace(/^http/, 'ws')}/api/v1/changes/live`;
  let socket: WebSocket | undefined;
  let cancelReconnect: CancelTimeout | undefined;
  let failureCount = 0;
  let isStopped = false;

  /** Resolves to the close code once the socket has closed. */
  function runSocket(accessToken: string): Promise<number> {
    return new Promise((resolve) => {
      socket = serverTransport.openWebSocket(url);
      socket.onopen = () => socket?.send(JSON.stringify({ type: 'authenticate', accessToken }));
      // Both of the server's messages, `ready` and `changed`, ask for a pull.
      socket.onmessage = () => {
        failureCount = 0;
        onChange();
      };
      socket.onclose = ({ code }) => resolve(code);
    });
  }

  async function connectSocket(): Promise<void> {
    let isTokenRenewed = false;
    try {
      const accessToken = await getAccessToken();
      if (isStopped) return;
      if ((await runSocket(accessToken)) === CLOSE_CODE_UNAUTHORIZED && !isStopped) {
        await renewAccessToken(accessToken);
        isTokenRenewed = true;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) logError(`Connecting to ${url} failed`, error);
    }
    if (isStopped) return;
    const isRoutineExpiry = isTokenRenewed && failureCount === 0;
    const delayMs = isRoutineExpiry ? 0 : computeBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    cancelReconnect = clock.scheduleTimeout(connectSocket, delayMs);
  }

  void connectSocket();
  return () => {
    isStopped = true;
    cancelReconnect?.();
    if (!socket) return;
    // Android ignores close() on a socket that is still connecting. The server closes one that
    // never authenticates.
    socket.onopen = null;
    socket.close();
  };
}

/** Listens for other devices' changes while the app is visible and online, until `signal` aborts. */
export function watchLiveUpdates(services: Services, options: LiveUpdateOptions): void {
  const { lifecycle, network } = services;
  const { signal } = options;
  let closeSocket: (() => void) | null = null;

  function updateSocket(): void {
    closeSocket?.();
    const shouldListen = !signal.aborted && lifecycle.isForeground() && network.isOnline();
    closeSocket = shouldListen ? maintainSocket(services, options) : null;
  }

  const subscriptions = [lifecycle.subscribe(updateSocket), network.subscribe(updateSocket)];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    updateSocket();
  });
  updateSocket();
}

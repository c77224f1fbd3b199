import type { KeyValueStorage } from '@waymeter/mobile/src/platform/keyValueStorage';
import type { SqlConnection } from '@waymeter/mobile/src/platform/sqlConnection';
import type { FakeServices } from '../fakes/fakeServices';

/**
 * Makes `services` behave as in a killed process once `signal` aborts: timeouts and events stop,
 * and storage and network calls never return, wherever the app's code is at that moment.
 */
export function bindToProcess(services: FakeServices, signal: AbortSignal): FakeServices {
  const { clock, lifecycle, network, serverTransport } = services;

  function guardCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return signal.aborted ? new Promise(() => {}) : call();
  }

  function guardListener<Args extends unknown[]>(
    listener: (...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      if (!signal.aborted) listener(...args);
    };
  }

  function guardStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: (key) => guardCall(() => storage.getItem(key)),
      setItem: (key, value) => guardCall(() => storage.setItem(key, value)),
    };
  }

  function guardConnection(connection: SqlConnection): SqlConnection {
    return {
      execAsync: (sql) => guardCall(() => connection.execAsync(sql)),
      runAsync: (sql, params) => guardCall(() => connection.runAsync(sql, params)),
      getAllAsync: (sql, params) => guardCall(() => connection.getAllAsync(sql, params)),
      getFirstAsync: (sql, params) => guardCall(() => connection.getFirstAsync(sql, params)),
      isInTransactionAsync: () => guardCall(() => connection.isInTransactionAsync()),
    };
  }

  return {
    ...services,
    openDatabase: async () => guardConnection(await guardCall(services.openDatabase)),
    keyValueStorage: guardStorage(services.keyValueStorage),
    secureStorage: guardStorage(services.secureStorage),
    clock: {
      ...clock,
      scheduleTimeout: (callback, delayMs) =>
        clock.scheduleTimeout(guardListener(callback), delayMs),
    },
    lifecycle: {
      ...lifecycle,
      subscribe: (listener) => lifecycle.subscribe(guardListener(listener)),
    },
    network: { ...network, subscribe: (listener) => network.subscribe(guardListener(listener)) },
    serverTransport: {
      ...serverTransport,
      fetch: (input, init) => guardCall(() => serverTransport.fetch(input, init)),
      openWebSocket(url) {
        const socket = serverTransport.openWebSocket(url);
        signal.addEventListener('abort', () => socket.close());
        return socket;
      },
    },
  };
}

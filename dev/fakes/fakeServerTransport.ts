import type { ServerTransport } from '@waymeter/mobile/src/platform/serverTransport';
import type { DeviceStore } from './deviceState';

/** Passes requests to `transport` while the simulated device is online. */
export function createFakeServerTransport(
  transport: ServerTransport,
  device: DeviceStore,
): ServerTransport {
  return {
    ...transport,
    async fetch(input, init) {
      if (!device.getState().isOnline) throw new TypeError('Network request failed');
      return transport.fetch(input, init);
    },
  };
}

import type { ServerTransport } from '@waymeter/mobile/src/platform/serverTransport';
import type { DeviceStore } from './deviceState';

/** Passes requests to `transport`, and responses back, while the simulated device is online. */
export function createFakeServerTransport(
  transport: ServerTransport,
  device: DeviceStore,
): ServerTransport {
  function assertOnline(): void {
    if (!device.getState().isOnline) throw new TypeError('Network request failed');
  }

  return {
    ...transport,
    async fetch(input, init) {
      assertOnline();
      const response = await transport.fetch(input, init);
      assertOnline();
      return response;
    },
  };
}

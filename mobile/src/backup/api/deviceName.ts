import type { Services } from '../../platform/services';

/** The server's limit, in code points. A phone's name can be longer. */
const MAX_DEVICE_NAME_LENGTH = 100;

export function getDeviceName({ deviceName }: Services): string {
  return [...deviceName].slice(0, MAX_DEVICE_NAME_LENGTH).join('') || 'Phone';
}

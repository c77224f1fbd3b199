import type { AlertOutput } from '@waymeter/mobile/src/platform/alertOutput';
import type { DeviceStore } from './deviceState';

export function createFakeAlertOutput(device: DeviceStore): AlertOutput {
  async function incrementCount(key: 'toneCount' | 'vibrationCount'): Promise<void> {
    if (device.getState().isAlertOutputFailing) throw new Error('Alert output is unavailable');
    device.setState((state) => ({ [key]: state[key] + 1 }));
  }

  return {
    playTone: () => incrementCount('toneCount'),
    vibrate: () => incrementCount('vibrationCount'),
  };
}

import type { CompassReading, CompassSensors } from '@waymeter/mobile/src/platform/compassSensors';
import { watchField, type DeviceStore } from './deviceState';

export function createFakeCompassSensors(device: DeviceStore): CompassSensors {
  function changeListenerCount(delta: number): void {
    device.setState((state) => ({ compassListenerCount: state.compassListenerCount + delta }));
  }

  return {
    isAvailable: async () => device.getState().hasMagnetometer,
    watchReadings(listener) {
      function emitReading(reading: CompassReading | null): void {
        if (reading && device.getState().hasMagnetometer) listener(reading);
      }
      const unsubscribe = watchField(device, 'compassReading', emitReading);
      changeListenerCount(1);
      emitReading(device.getState().compassReading);
      return () => {
        unsubscribe();
        changeListenerCount(-1);
      };
    },
  };
}

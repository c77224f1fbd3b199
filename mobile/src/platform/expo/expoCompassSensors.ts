import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { CompassSensors, Vector3 } from '../compassSensors';

/** The dial animates between readings. Android 12 and later deliver about 5 Hz regardless. */
const UPDATE_INTERVAL_MS = 100;

export function createExpoCompassSensors(): CompassSensors {
  // A phone lying face up reports z = -1 on iOS and z = +1 on Android.
  const upSign = Platform.OS === 'ios' ? -1 : 1;

  return {
    async isAvailable() {
      return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
    },
    watchReadings(listener) {
      let upG: Vector3 | undefined;
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscriptions = [
        Accelerometer.addListener(({ x, y, z }) => {
          upG = { x: upSign * x, y: upSign * y, z: upSign * z };
        }),
        Magnetometer.addListener(({ x, y, z }) => {
          if (upG) listener({ fieldUt: { x, y, z }, upG });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

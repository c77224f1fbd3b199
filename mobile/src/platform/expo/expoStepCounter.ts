import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { StepCounter } from '../stepCounter';

export function createExpoStepCounter(): StepCounter {
  const hasStepHistory = Platform.OS === 'ios';
  // On Android, expo-sensors reports the sensor's value at subscription as 1 step.
  const initialStepCount = Platform.OS === 'android' ? 1 : 0;

  return {
    countsInBackground: hasStepHistory,
    async getAccess() {
      if (!(await Pedometer.isAvailableAsync())) return 'noHardware';
      const { status } = await Pedometer.getPermissionsAsync();
      return status;
    },
    async requestAccess() {
      await Pedometer.requestPermissionsAsync();
    },
    watchSteps(listener) {
      const subscription = Pedometer.watchStepCount(({ steps }) => {
        listener(steps - initialStepCount);
      });
      return () => subscription.remove();
    },
    async getStepCount(startMs, endMs) {
      if (!hasStepHistory) return null;
      // The library throws on a reversed range, which results from setting the clock back.
      if (endMs < startMs) return 0;
      const { steps } = await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs));
      return steps;
    },
  };
}

import type { Clock } from '@waymeter/mobile/src/platform/clock';
import type { StepCounter } from '@waymeter/mobile/src/platform/stepCounter';
import { createNanoEvents } from 'nanoevents';
import type { DeviceStore } from './deviceState';

export interface FakeStepCounter extends StepCounter {
  /** Records `stepCount` steps at the current time and reports them in one event. */
  addSteps(stepCount: number): void;
}

/** The OS's own record of steps, which outlives the app's process. */
export type StepHistory = { t: number; stepCount: number }[];

export function createFakeStepCounter(
  device: DeviceStore,
  clock: Clock,
  history: StepHistory,
): FakeStepCounter {
  const events = createNanoEvents<{ steps(stepCount: number): void }>();

  return {
    get countsInBackground() {
      return device.getState().countsStepsInBackground;
    },
    getAccess: async () => device.getState().motionAccess,
    async requestAccess() {
      const { motionAccess, motionPromptResult } = device.getState();
      if (motionAccess === 'undetermined') device.setState({ motionAccess: motionPromptResult });
    },
    watchSteps(listener) {
      let totalCount = 0;
      return events.on('steps', (stepCount) => {
        const { isForeground, countsStepsInBackground, motionAccess } = device.getState();
        if (motionAccess !== 'granted') return;
        if (isForeground || countsStepsInBackground) totalCount += stepCount;
        if (isForeground) listener(totalCount);
      });
    },
    async getStepCount(startMs, endMs) {
      if (!device.getState().countsStepsInBackground) return null;
      return history
        .filter(({ t }) => t >= startMs && t <= endMs)
        .reduce((sum, { stepCount }) => sum + stepCount, 0);
    },
    addSteps(stepCount) {
      history.push({ t: clock.now(), stepCount });
      events.emit('steps', stepCount);
    },
  };
}

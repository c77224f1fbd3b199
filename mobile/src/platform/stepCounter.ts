import type { Unsubscribe } from './subscription';

export type MotionAccess = 'undetermined' | 'denied' | 'noHardware' | 'granted';

export interface StepCounter {
  /** False on Android, where steps are counted only while the app is on screen. */
  readonly countsInBackground: boolean;
  getAccess(): Promise<MotionAccess>;
  requestAccess(): Promise<void>;
  /** Reports the total since this call. One report can cover many steps. */
  watchSteps(listener: (stepCount: number) => void): Unsubscribe;
  /** Returns the steps between two epoch times, or null where the OS keeps no history. */
  getStepCount(startMs: number, endMs: number): Promise<number | null>;
}

import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** False while the app is hidden or the screen is locked, and in a launch by the OS. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

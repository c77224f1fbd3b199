import type { Unsubscribe } from './subscription';

/** The top of the picture is device axis +y, -y, -x and +x, in this order. */
export type ScreenOrientation = 'portraitUp' | 'portraitDown' | 'landscapeLeft' | 'landscapeRight';

/** The OS can refuse any of these requests; the adapter logs that and does not throw. */
export interface ScreenControl {
  /** The screen stays on while any `tag` is enabled. Use one tag per owner. */
  setKeepAwake(tag: string, isEnabled: boolean): void;
  lockOrientation(orientation: ScreenOrientation): void;
  unlockOrientation(): void;
  /** Reports the current orientation and each change. */
  watchOrientation(listener: (orientation: ScreenOrientation) => void): Unsubscribe;
}

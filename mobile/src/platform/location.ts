import type { Fix } from '../tracking/fix';

export type LocationAccess =
  | 'undetermined'
  | 'denied'
  | 'approximate'
  | 'servicesOff'
  | 'noHardware'
  | 'whileInUse'
  | 'always';

/** Resolves once `fixes` are stored, after which the OS may suspend the process. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<void>;
  /** Shows the system prompt, or opens the app's settings when the OS no longer prompts. */
  requestBackgroundAccess(): Promise<void>;
  /** Sets the one receiver of foreground and background fixes. A batch can arrive late. */
  setFixListener(listener: FixListener): void;
  /** Switches the updates that run while the app is visible. Calls must not overlap. */
  setForegroundUpdates(isEnabled: boolean): Promise<void>;
  /**
   * Switches the updates that continue with the screen locked and outlive the process.
   * Enable them only in the foreground; enabling them again restarts them.
   */
  setBackgroundUpdates(isEnabled: boolean): Promise<void>;
}

export function canMeasureSpeed(access: LocationAccess): access is 'whileInUse' | 'always' {
  return access === 'whileInUse' || access === 'always';
}

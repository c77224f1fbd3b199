import type { Fix } from './fix';
import { GOOD_ACCURACY_M, MAX_INTERVAL_S } from './thresholds';

export type SignalQuality = 'none' | 'weak' | 'good';

/** The signal is lost after this many milliseconds without a fix. */
export const SIGNAL_TIMEOUT_MS = MAX_INTERVAL_S * 1000;

/** Rates the newest fix. The caller passes null once `SIGNAL_TIMEOUT_MS` has passed without one. */
export function getSignalQuality(fix: Fix | null): SignalQuality {
  if (fix === null) {
    return 'none';
  }
  return fix.accuracyM !== null && fix.accuracyM <= GOOD_ACCURACY_M ? 'good' : 'weak';
}

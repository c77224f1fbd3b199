import type { Fix } from '../tracking/fix';
import type { LiveSpeedState } from '../tracking/liveSpeed';
import { getSignalQuality, SIGNAL_TIMEOUT_MS, type SignalQuality } from '../tracking/signal';

/** What the display and the alerts use, with or without a trip. */
export interface LiveReading {
  /** The newest fix. It stays through a signal loss as the last known position. */
  fix: Fix | null;
  /** The monotonic time at which `fix` was taken, which is in the past for a late batch. */
  fixMonotonicMs: number;
  /** 0 when idle and when `signal` is none. */
  speedMs: number;
  signal: SignalQuality;
}

export const NO_SIGNAL = { speedMs: 0, signal: 'none' } as const;

export const INITIAL_READING: LiveReading = { fix: null, fixMonotonicMs: -Infinity, ...NO_SIGNAL };

export function createLiveReading(
  { fix, speedMs }: LiveSpeedState,
  fixMonotonicMs: number,
  monotonicMs: number,
): LiveReading {
  return monotonicMs - fixMonotonicMs >= SIGNAL_TIMEOUT_MS
    ? { fix, fixMonotonicMs, ...NO_SIGNAL }
    : { fix, fixMonotonicMs, speedMs, signal: getSignalQuality(fix) };
}

/**
 * Relates fix timestamps to the monotonic clock, in order to tell when a late fix was taken.
 * The offset is learnt from deliveries, because a receiver's clock and the device's can disagree.
 */
export interface FixTiming {
  /** A fix's `t` minus the monotonic time at which it was taken. */
  offsetMs: number;
  /** The monotonic time of the first of an unbroken series of late deliveries. */
  lateSinceMs: number | null;
}

/** A prompt delivery follows its fix within this time. */
const MAX_PROMPT_DELAY_MS = 2000;
/** A backlog drains faster than this, so a delay that lasts longer is a clock change. */
const MAX_BACKLOG_DURATION_MS = 3000;

export function updateFixTiming(
  timing: FixTiming | null,
  newestFixT: number,
  monotonicMs: number,
): FixTiming {
  const observedOffsetMs = newestFixT - monotonicMs;
  if (timing && timing.offsetMs - observedOffsetMs > MAX_PROMPT_DELAY_MS) {
    const lateSinceMs = timing.lateSinceMs ?? monotonicMs;
    if (monotonicMs - lateSinceMs < MAX_BACKLOG_DURATION_MS) return { ...timing, lateSinceMs };
  }
  return { offsetMs: observedOffsetMs, lateSinceMs: null };
}

/** Returns the monotonic time at which the fix with timestamp `t` was taken. */
export function getFixMonotonicMs(timing: FixTiming, t: number): number {
  return t - timing.offsetMs;
}

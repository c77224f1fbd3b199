export type CancelTimeout = () => void;

export interface Clock {
  /** Epoch milliseconds of the device clock, which the user or the network can change. */
  now(): number;
  /** Milliseconds that never decrease. Only differences between two values have meaning. */
  getMonotonicMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

/**
 * Returns a time source that follows `now` and cancels its backward steps.
 * `performance.now()` is no substitute, because it stops while a phone sleeps.
 */
export function createMonotonicSource(now: () => number): () => number {
  let previousMs = now();
  let monotonicMs = 0;
  return () => {
    const currentMs = now();
    monotonicMs += Math.max(0, currentMs - previousMs);
    previousMs = currentMs;
    return monotonicMs;
  };
}

export function createSystemClock(): Clock {
  const now = (): number => Date.now();
  return {
    now,
    getMonotonicMs: createMonotonicSource(now),
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}

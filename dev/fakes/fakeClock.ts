import { createMonotonicSource, type Clock } from '@waymeter/mobile/src/platform/clock';

export interface FakeClock extends Clock {
  /** Lets `durationMs` pass and runs each timeout at its due time. */
  advanceTime(durationMs: number): void;
  /** Moves forward as `advanceTime` does, or sets the clock back. */
  setTime(epochMs: number): void;
}

interface Timeout {
  dueMonotonicMs: number;
  callback: () => void;
}

export function createFakeClock(startEpochMs: number): FakeClock {
  let currentMs = startEpochMs;
  let timeouts: Timeout[] = [];
  const getMonotonicMs = createMonotonicSource(() => currentMs);

  function advanceTime(durationMs: number): void {
    const endMonotonicMs = getMonotonicMs() + durationMs;
    while (timeouts[0] && timeouts[0].dueMonotonicMs <= endMonotonicMs) {
      const { dueMonotonicMs, callback } = timeouts[0];
      timeouts.shift();
      currentMs += dueMonotonicMs - getMonotonicMs();
      callback();
    }
    currentMs += endMonotonicMs - getMonotonicMs();
  }

  return {
    now: () => currentMs,
    getMonotonicMs,
    advanceTime,
    setTime: (epochMs) => advanceTime(epochMs - currentMs),
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueMonotonicMs: getMonotonicMs() + Math.max(0, delayMs), callback };
      timeouts = [...timeouts, timeout].sort((a, b) => a.dueMonotonicMs - b.dueMonotonicMs);
      return () => {
        timeouts = timeouts.filter((other) => other !== timeout);
      };
    },
  };
}

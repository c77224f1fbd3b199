import { useRef } from 'react';
import { useRuntime } from './useRuntime';

/** Longer than the double-tap interval of either platform, to allow for gloves. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs `command` unless another has just run. It is for buttons that
 * replace each other, where the second tap of a double tap would hit the new button.
 */
export function useDoubleTapGuard(): (command: () => Promise<unknown>) => void {
  const { clock } = useRuntime().services;
  const lastRunMs = useRef(-Infinity);
  return (command) => {
    const monotonicMs = clock.getMonotonicMs();
    if (monotonicMs - lastRunMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunMs.current = monotonicMs;
    void command();
  };
}

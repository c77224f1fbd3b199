import { useEffect, useReducer } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';
import { formatTimeOfDay } from '../units/timeFormat';

const MINUTE_MS = 60_000;

/** Returns the time as text, and renders again at each new minute while the screen is visible. */
export function useTimeOfDay(): string {
  const { clock } = useRuntime().services;
  const isVisible = useIsScreenVisible();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    return clock.scheduleTimeout(countTick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }, [clock, isVisible, tickCount]);

  return formatTimeOfDay(clock.now());
}

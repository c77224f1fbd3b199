import { useEffect } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';

/** Outlasts a red light, so that the phone does not lock at each one when no trip is running. */
const RELEASE_DELAY_MS = 120_000;

/** Keeps the phone awake while `isNeeded` and shortly after, as long as the screen is visible. */
export function useKeepAwake(tag: string, isNeeded: boolean): void {
  const { clock, screen } = useRuntime().services;
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    return () => screen.setKeepAwake(tag, false);
  }, [isVisible, screen, tag]);

  useEffect(() => {
    if (!isVisible) return undefined;
    if (isNeeded) return screen.setKeepAwake(tag, true);
    return clock.scheduleTimeout(() => screen.setKeepAwake(tag, false), RELEASE_DELAY_MS);
  }, [clock, isNeeded, isVisible, screen, tag]);
}

import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';
import { watchCompass, type CompassState } from './compassWatcher';

/** Runs the sensors while the screen is visible, and renders again only when a value changes. */
export function useCompass(): CompassState {
  const { services } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  useEffect(() => {
    if (!isVisible) return undefined;
    return watchCompass(services, (state) => {
      setHeadingDeg(state.headingDeg);
      setNeedsCalibration(state.needsCalibration);
    });
  }, [isVisible, services]);

  return { headingDeg, needsCalibration };
}

import { useEffect, useState } from 'react';
import type { ScreenOrientation } from '../../platform/screenControl';
import { useRuntime } from '../../runtime/useRuntime';

/** Upside-down portrait is never chosen, because most iPhones refuse it. */
const NEXT_ORIENTATIONS: Record<ScreenOrientation, ScreenOrientation> = {
  portraitUp: 'landscapeLeft',
  landscapeLeft: 'landscapeRight',
  landscapeRight: 'portraitUp',
  portraitDown: 'landscapeLeft',
};

interface OrientationLock {
  /** Null until the OS has reported the current orientation. */
  lockedOrientation: ScreenOrientation | null;
  rotateScreen(): void;
}

/** Locks the orientation while mounted, because a phone that lies flat would rotate in every bend. */
export function useOrientationLock(): OrientationLock {
  const { screen } = useRuntime().services;
  const [orientation, setOrientation] = useState<ScreenOrientation | null>(null);

  useEffect(() => {
    if (orientation === null) return screen.watchOrientation(setOrientation);
    screen.lockOrientation(orientation);
    return undefined;
  }, [orientation, screen]);

  useEffect(() => () => screen.unlockOrientation(), [screen]);

  return {
    lockedOrientation: orientation,
    rotateScreen: () => setOrientation(NEXT_ORIENTATIONS[orientation ?? 'portraitUp']),
  };
}

import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';

const TILE_TIMEOUT_MS = 5000;

interface Tiles {
  /** Stays true under the grid after a failure, so that tiles which load late still appear. */
  isMapMounted: boolean;
  isGridShown: boolean;
  /** Also true when the grid is the user's choice. */
  areAvailable: boolean;
  toggleGrid(): void;
  handleLoaded(): void;
  handleFailed(): void;
}

/** Decides between the map with tiles and the grid. */
export function useTiles(): Tiles {
  const { clock, network } = useRuntime().services;
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [isGridChosen, setIsGridChosen] = useState(false);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const isMapMounted = isOnline && !isGridChosen;

  // A map that is mounted again has to load again.
  if (!isMapMounted && status !== 'loading') setStatus('loading');

  // A hidden map loads no tiles, so only visible time counts.
  const isWaiting = useIsScreenVisible() && isMapMounted && status === 'loading';
  useEffect(() => {
    if (!isWaiting) return undefined;
    return clock.scheduleTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
  }, [clock, isWaiting]);

  const areAvailable = isOnline && status !== 'failed';
  return {
    isMapMounted,
    isGridShown: isGridChosen || !areAvailable,
    areAvailable,
    toggleGrid: () => setIsGridChosen(!isGridChosen),
    handleLoaded: useCallback(() => setStatus('loaded'), []),
    handleFailed: useCallback(() => setStatus('failed'), []),
  };
}

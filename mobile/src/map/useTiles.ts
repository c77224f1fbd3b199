import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { TileFailure } from '../platform/mapView';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';

const TILE_TIMEOUT_MS = 5000;

export type TileProblem = TileFailure | 'offline';

interface Tiles {
  /** Stays true under the grid after a failure, so that tiles which load late still appear. */
  isMapMounted: boolean;
  isGridShown: boolean;
  /** Why tiles cannot be shown. Null when the grid is the user's choice. */
  problem: TileProblem | null;
  toggleGrid(): void;
  handleLoaded(): void;
  handleFailed(failure: TileFailure): void;
}

/** Decides between the map with tiles and the grid. */
export function useTiles(): Tiles {
  const { clock, network } = useRuntime().services;
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [isGridChosen, setIsGridChosen] = useState(false);
  const [status, setStatus] = useState<'loading' | 'loaded' | TileFailure>('loading');
  const isMapMounted = isOnline && !isGridChosen;

  // A map that is mounted again has to load again.
  if (!isMapMounted && status !== 'loading') setStatus('loading');

  // A hidden map loads no tiles, so only visible time counts.
  const isWaiting = useIsScreenVisible() && isMapMounted && status === 'loading';
  useEffect(() => {
    if (!isWaiting) return undefined;
    return clock.scheduleTimeout(() => setStatus('loadError'), TILE_TIMEOUT_MS);
  }, [clock, isWaiting]);

  function getProblem(): TileProblem | null {
    if (!isOnline) return 'offline';
    return status === 'loading' || status === 'loaded' ? null : status;
  }

  const problem = getProblem();
  return {
    isMapMounted,
    isGridShown: isGridChosen || problem !== null,
    problem,
    toggleGrid: () => setIsGridChosen(!isGridChosen),
    handleLoaded: useCallback(() => setStatus('loaded'), []),
    handleFailed: setStatus,
  };
}

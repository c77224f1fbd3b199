import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRecorderState } from '../runtime/useRecorderState';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';
import { EMPTY_LIVE_ROUTE, type LiveRoute } from './liveRoute';
import { createLiveRouteFollower } from './liveRouteFollower';

/** The running trip's route. It reads nothing while the screen is hidden, and catches up after. */
export function useLiveRoute(): LiveRoute {
  const runtime = useRuntime();
  const [follower] = useState(() => createLiveRouteFollower(runtime));
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? follower.followRecorder() : undefined), [follower, isVisible]);

  const { tripId, route } = useStore(follower.store);
  const runningTripId = useRecorderState((state) => state.trip?.id);
  return tripId === runningTripId ? route : EMPTY_LIVE_ROUTE;
}

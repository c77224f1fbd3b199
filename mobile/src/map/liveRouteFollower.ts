import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../platform/subscription';
import type { Core } from '../runtime/core';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { RecorderState } from '../trips/tripRecorder';
import { EMPTY_LIVE_ROUTE, extendLiveRoute, type LiveRoute } from './liveRoute';

interface FollowerState {
  tripId: string | undefined;
  route: LiveRoute;
}

/** Builds the running trip's route from its stored points, and reads each of them once. */
interface LiveRouteFollower {
  store: ReadonlyStore<FollowerState>;
  /** Adds the points that were stored since the previous update. */
  updateRoute(): Promise<void>;
  /** Updates now and after each new point. Once unsubscribed, the follower does no work. */
  followRecorder(): Unsubscribe;
}

function mayChangeRoute(state: RecorderState, previousState: RecorderState): boolean {
  return (
    state.trip?.id !== previousState.trip?.id ||
    state.trip?.pointCount !== previousState.trip?.pointCount ||
    state.isWriteFailing !== previousState.isWriteFailing
  );
}

export function createLiveRouteFollower({ recorder, trips, services }: Core): LiveRouteFollower {
  const store = createStore<FollowerState>(() => ({ tripId: undefined, route: EMPTY_LIVE_ROUTE }));
  const enqueue = pLimit(1);

  async function readNewPoints(): Promise<void> {
    const { trip, isWriteFailing } = recorder.store.getState();
    if (trip?.id !== store.getState().tripId) {
      store.setState({ tripId: trip?.id, route: EMPTY_LIVE_ROUTE });
    }
    if (!trip) return;
    // The recorder announces a point before its write has finished.
    if (!isWriteFailing) await recorder.flushWrites();
    const { route } = store.getState();
    const points = await trips.listPoints(trip.id, route.lastSequence);
    store.setState({ route: extendLiveRoute(route, points) });
  }

  function updateRoute(): Promise<void> {
    return enqueue(readNewPoints).catch((error) =>
      services.logError('Reading the live route failed', error),
    );
  }

  return {
    store,
    updateRoute,
    followRecorder() {
      void updateRoute();
      return recorder.store.subscribe((state, previousState) => {
        if (mayChangeRoute(state, previousState)) void updateRoute();
      });
    },
  };
}

import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Unsubscribe } from '../platform/subscription';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { useRuntime } from './useRuntime';

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** Whether the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useRuntime().services;
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}

/**
 * Selects from a store that changes often. It subscribes only while the screen is visible, so a
 * fix renders nothing in a hidden tab or on a locked phone. Results are compared shallowly.
 */
export function useVisibleStore<State, Selection>(
  store: ReadonlyStore<State>,
  selector: (state: State) => Selection,
): Selection {
  const subscribe = useIsScreenVisible() ? store.subscribe : skipSubscription;
  const selectStable = useShallow(selector);
  return useSyncExternalStore(subscribe, () => selectStable(store.getState()));
}

import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../lifecycle';

/** iOS is `inactive` while the app is still visible: at launch, under a prompt or Control Centre. */
function isVisible(state: typeof AppState.currentState): boolean {
  return state === 'active' || state === 'inactive';
}

export function createExpoLifecycle(): AppLifecycle {
  const store = createStore(() => isVisible(AppState.currentState));
  AppState.addEventListener('change', (state) => store.setState(isVisible(state)));
  return {
    isForeground: store.getState,
    subscribe: (listener) => store.subscribe((isForeground) => listener(isForeground)),
  };
}

import { AppState } from 'react-native';

/** Replaces AppState's events, and returns a function that changes the state. */
export function mockAppState(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(state) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}

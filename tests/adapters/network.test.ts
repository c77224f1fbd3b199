import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createExpoLifecycle } from '@waymeter/mobile/src/platform/expo/expoLifecycle';
import { createExpoNetwork } from '@waymeter/mobile/src/platform/expo/expoNetwork';
import { mockAppState } from './mockAppState';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

let network;
let setAppState;

function sendState(state) {
  const [onChange] = addEventListener.mock.lastCall;
  onChange(state);
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = mockAppState('active');
  network = createExpoNetwork(createExpoLifecycle());
});

test('the reachability probe is disabled before the subscription', () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s, whatever the probe says', (isConnected, expected) => {
  sendState({ isConnected, isInternetReachable: false });
  expect(network.isOnline()).toBe(expected);
});

test('a subscriber is notified only when the online state changes', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  sendState({ type: 'none', isConnected: false });
  sendState({ type: 'wifi', isConnected: true });
  sendState({ type: 'cellular', isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the state is refreshed on return to the foreground', () => {
  setAppState('background');
  setAppState('active');
  expect(refresh).toHaveBeenCalledTimes(1);
});

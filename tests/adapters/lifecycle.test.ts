import { createExpoLifecycle } from '@waymeter/mobile/src/platform/expo/expoLifecycle';
import { Platform } from 'react-native';
import { mockAppState } from './mockAppState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('a launch in the %s state gives isForeground %s', (state, expected) => {
  mockAppState(state);
  expect(createExpoLifecycle().isForeground()).toBe(expected);
});

test('locking and unlocking the screen notifies once each', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  createExpoLifecycle().subscribe(listener);

  Platform.select({
    ios: ['inactive', 'background', 'active'],
    android: ['background', 'active'],
  }).forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

import { createExpoScreenControl } from '@waymeter/mobile/src/platform/expo/expoScreenControl';
import { logError } from '@waymeter/mobile/src/platform/expo/logError';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { describePlatform } from './platformTests';

jest.mock('@waymeter/mobile/src/platform/expo/logError');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');
jest.useFakeTimers();

let screen;

beforeEach(() => {
  jest.resetAllMocks();
  screen = createExpoScreenControl();
});

describe('keep awake', () => {
  let isWindowAwake;

  // Like Android's module, this sets the window flag only for the first tag.
  beforeEach(() => {
    const nativeTags = new Set();
    isWindowAwake = false;
    activateKeepAwakeAsync.mockImplementation(async (tag) => {
      if (nativeTags.size === 0) isWindowAwake = true;
      nativeTags.add(tag);
    });
    deactivateKeepAwake.mockImplementation(async (tag) => {
      nativeTags.delete(tag);
      if (nativeTags.size === 0) isWindowAwake = false;
    });
  });

  test('stays on while another owner needs it', () => {
    screen.setKeepAwake('trip', true);
    screen.setKeepAwake('walk', true);
    screen.setKeepAwake('trip', false);
    expect(isWindowAwake).toBe(true);
  });

  test('ends with the last owner', () => {
    screen.setKeepAwake('trip', true);
    screen.setKeepAwake('trip', false);
    expect(isWindowAwake).toBe(false);
  });

  test('works in a new activity after the release failed in a destroyed one', () => {
    screen.setKeepAwake('trip', true);
    isWindowAwake = false;
    deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));
    screen.setKeepAwake('trip', false);

    screen.setKeepAwake('trip', true);
    expect(isWindowAwake).toBe(true);
  });
});

describe('orientation lock', () => {
  test.each([
    ['portraitUp', OrientationLock.PORTRAIT_UP],
    ['portraitDown', OrientationLock.PORTRAIT_DOWN],
    ['landscapeLeft', OrientationLock.LANDSCAPE_LEFT],
    ['landscapeRight', OrientationLock.LANDSCAPE_RIGHT],
  ])('locks to %s', (orientation, expectedLock) => {
    lockAsync.mockResolvedValue();
    screen.lockOrientation(orientation);
    expect(lockAsync).toHaveBeenCalledWith(expectedLock);
  });

  test('logs a lock that the phone does not support', async () => {
    const error = new Error('This device does not support the requested orientation');
    lockAsync.mockRejectedValue(error);
    screen.lockOrientation('portraitDown');
    await jest.advanceTimersByTimeAsync(0);
    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  });
});

describe('watching the orientation', () => {
  let orientations;
  let unsubscribe;

  function sendOrientation(orientation) {
    const [onChange] = addOrientationChangeListener.mock.lastCall;
    onChange({ orientationInfo: { orientation }, orientationLock: OrientationLock.DEFAULT });
  }

  beforeEach(() => {
    getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_LEFT);
    addOrientationChangeListener.mockReturnValue({ remove: jest.fn() });
    orientations = [];
  });

  afterEach(() => unsubscribe());

  async function startWatching() {
    unsubscribe = screen.watchOrientation((orientation) => orientations.push(orientation));
    await jest.advanceTimersByTimeAsync(1_000);
  }

  test('reports the current orientation once, then each change', async () => {
    await startWatching();
    sendOrientation(Orientation.PORTRAIT_UP);
    expect(orientations).toEqual(['landscapeLeft', 'portraitUp']);
  });

  test('ignores an unknown orientation', async () => {
    await startWatching();
    sendOrientation(Orientation.UNKNOWN);
    expect(orientations).toEqual(['landscapeLeft']);
  });

  test('discards a query result that arrives after unsubscribing', async () => {
    const pendingStart = startWatching();
    unsubscribe();
    await pendingStart;
    expect(orientations).toEqual([]);
  });

  describePlatform('android', () => {
    test('reports a 180° rotation, which sends no event', async () => {
      await startWatching();
      getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
      await jest.advanceTimersByTimeAsync(1_000);
      expect(orientations).toEqual(['landscapeLeft', 'landscapeRight']);
    });
  });
});

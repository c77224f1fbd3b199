import { createFakeClock } from '@waymeter/dev/fakes/fakeClock';
import { createExpoLifecycle } from '@waymeter/mobile/src/platform/expo/expoLifecycle';
import { createExpoLocation } from '@waymeter/mobile/src/platform/expo/location/expoLocation';
import { logError } from '@waymeter/mobile/src/platform/expo/logError';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { mockAppState } from './mockAppState';
import { describePlatform } from './platformTests';

jest.mock('@waymeter/mobile/src/platform/expo/logError');
jest.mock('expo-location');
jest.mock('expo-task-manager');

const START_MS = 1_800_000_000_000;
const ALTITUDE_M = 20;
/** In Kiel, sea level is 39.4 m above the ellipsoid. */
const ELLIPSOID_ALTITUDE_M = ALTITUDE_M + 39.4;
/** What the platform sends in place of a value that it lacks. */
const MISSING_VALUE = Platform.select({ ios: -1, android: 0 });

const removeWatcher = jest.fn();
let location;
let fixes;
let setAppState;

function createLocation(second, coords) {
  return {
    timestamp: START_MS + second * 1000 + Platform.select({ ios: 0.273, android: 0 }),
    mocked: false,
    coords: {
      latitude: 54.3271,
      longitude: 10.1809,
      altitude: ELLIPSOID_ALTITUDE_M,
      accuracy: 5,
      altitudeAccuracy: 3,
      heading: 90,
      speed: 10,
      ...coords,
    },
  };
}

function sendWatcherLocation(second, coords) {
  const altitude = Platform.select({ ios: ALTITUDE_M, android: ELLIPSOID_ALTITUDE_M });
  const [, onLocation] = Location.watchPositionAsync.mock.lastCall;
  onLocation(createLocation(second, { altitude, ...coords }));
}

function runTask(body) {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask({ data: null, error: null, ...body });
}

function sendTaskLocations(...seconds) {
  return runTask({ data: { locations: seconds.map((second) => createLocation(second)) } });
}

function getFixSeconds() {
  return fixes.map(({ t }) => (t - START_MS) / 1000);
}

beforeEach(async () => {
  jest.resetAllMocks();
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
  setAppState = mockAppState('active');
  fixes = [];
  location = createExpoLocation(createFakeClock(START_MS), createExpoLifecycle());
  location.setFixListener(async (batch) => {
    fixes.push(...batch);
  });
  await location.setForegroundUpdates(true);
});

describe('fix values', () => {
  const expectedFix = {
    t: START_MS,
    lat: 54.3271,
    lon: 10.1809,
    altM: expect.closeTo(ALTITUDE_M, 0),
    speedMs: 10,
    accuracyM: 5,
    headingDeg: 90,
  };

  test('a watcher location has an integer time and an altitude above sea level', () => {
    sendWatcherLocation(0);
    expect(fixes).toEqual([expectedFix]);
  });

  test('a task location has an integer time and an altitude above sea level', async () => {
    await sendTaskLocations(0);
    expect(fixes).toEqual([expectedFix]);
  });

  test('a location without an accuracy is dropped', () => {
    sendWatcherLocation(0, { accuracy: MISSING_VALUE });
    expect(fixes).toEqual([]);
  });

  test('a missing altitude is null', () => {
    sendWatcherLocation(0, { altitude: 0, altitudeAccuracy: MISSING_VALUE });
    expect(fixes[0].altM).toBeNull();
  });

  test('a missing heading is null', () => {
    sendWatcherLocation(0, { heading: MISSING_VALUE, speed: 0 });
    expect(fixes[0].headingDeg).toBeNull();
  });

  test('a heading of 0 while moving is north', () => {
    sendWatcherLocation(0, { heading: 0 });
    expect(fixes[0].headingDeg).toBe(0);
  });

  test('a speed of 0 is kept', () => {
    sendWatcherLocation(0, { speed: 0 });
    expect(fixes[0].speedMs).toBe(0);
  });

  describePlatform('ios', () => {
    test('a speed of -1 is null', () => {
      sendWatcherLocation(0, { speed: -1 });
      expect(fixes[0].speedMs).toBeNull();
    });
  });

  describePlatform('android', () => {
    test('version 7, which omits altitudeAccuracy, keeps its altitude', () => {
      sendWatcherLocation(0, { altitudeAccuracy: undefined });
      expect(fixes).toEqual([expectedFix]);
    });

    test('version 7 marks a missing altitude with 0 alone', () => {
      sendWatcherLocation(0, { altitude: 0, altitudeAccuracy: undefined });
      expect(fixes[0].altM).toBeNull();
    });
  });
});

describe('the watcher', () => {
  test('requests a fix each second at any distance, without a settings dialog', () => {
    expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test('is not started a second time while it runs', async () => {
    await location.setForegroundUpdates(true);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('is removed once, however often it is disabled', async () => {
    await location.setForegroundUpdates(false);
    await location.setForegroundUpdates(false);
    expect(removeWatcher).toHaveBeenCalledTimes(1);
  });

  test('is replaced when it is enabled after an error', async () => {
    const [, , onError] = Location.watchPositionAsync.mock.lastCall;
    onError('Location services are disabled');
    await location.setForegroundUpdates(true);
    expect(removeWatcher).toHaveBeenCalledTimes(1);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });
});

describe('the task', () => {
  test('starts under its defined name at 1 Hz, with a foreground service and no pauses', async () => {
    await location.setBackgroundUpdates(true);
    const [taskName, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(taskName).toBe(defineTask.mock.lastCall[0]);
    expect(options).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  test('restarts when it is enabled again', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await location.setBackgroundUpdates(true);
    await location.setBackgroundUpdates(true);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test('is stopped if an earlier process left it registered', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await location.setBackgroundUpdates(false);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
  });

  test('is not stopped while unregistered, which would throw', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await location.setBackgroundUpdates(false);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('waits for the listener and logs its failure', async () => {
    const error = new Error('disk full');
    location.setFixListener(() => new Promise((_resolve, reject) => setImmediate(reject, error)));
    await sendTaskLocations(0);
    expect(logError).toHaveBeenCalledWith('The fix listener failed', error);
  });

  test('logs an error event', async () => {
    const error = { code: 1, message: 'Error Domain=kCLErrorDomain Code=1' };
    await runTask({ error });
    expect(logError).toHaveBeenCalledWith('The location task failed', error);
  });

  test('ignores the error event of a temporary signal loss', async () => {
    await runTask({ error: { code: 0, message: 'Error Domain=kCLErrorDomain Code=0' } });
    expect(logError).not.toHaveBeenCalled();
  });
});

describe('a watcher fix after unlocking the screen', () => {
  async function lockAndUnlockScreen({ isTaskEnabled }) {
    await location.setBackgroundUpdates(isTaskEnabled);
    sendWatcherLocation(0);
    setAppState('background');
    setAppState('active');
    sendWatcherLocation(5);
  }

  test('follows the fixes that the task delivers late', async () => {
    await lockAndUnlockScreen({ isTaskEnabled: true });
    await sendTaskLocations(1, 2, 3, 4);
    expect(getFixSeconds()).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('is delivered at once if no task runs', async () => {
    await lockAndUnlockScreen({ isTaskEnabled: false });
    expect(getFixSeconds()).toEqual([0, 5]);
  });

  test('is delivered when the task is stopped', async () => {
    await lockAndUnlockScreen({ isTaskEnabled: true });
    await location.setBackgroundUpdates(false);
    expect(getFixSeconds()).toEqual([0, 5]);
  });
});

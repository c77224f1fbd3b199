import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Clock } from '../../clock';
import type { AppLifecycle } from '../../lifecycle';
import type { FixListener, LocationService } from '../../location';
import { logError } from '../logError';
import { convertLocations } from './fixConversion';
import { createFixMerger } from './fixMerger';
import { createLocationAccess } from './locationAccess';

/** The OS stores this name with the registration, which outlives an app update. */
const TASK_NAME = 'trip-location';

/** Core Location's `locationUnknown`, which it reports in every tunnel and recovers from. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;

/** Android's other accuracy presets imply a minimum distance of 25 m or more between fixes. */
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // The dialog asks for network location, and refusing it would reject the watcher.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trip in progress',
    notificationBody: 'Open Waymeter to see your speed or stop the trip.',
    notificationColor: '#0F766E',
    killServiceOnDestroy: false,
  },
};

/** Defines the location task, so the entry file must call this while the bundle loads. */
export function createExpoLocation(clock: Clock, lifecycle: AppLifecycle): LocationService {
  const watcherDatum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';
  let fixListener: FixListener | undefined;
  let watcher: Location.LocationSubscription | undefined;
  let hasWatcherFailed = false;
  // A task from an earlier process runs until it is stopped.
  let isTaskStopped = false;

  const merger = createFixMerger(clock, async (fixes) => {
    try {
      await fixListener?.(fixes);
    } catch (error) {
      logError('The fix listener failed', error);
    }
  });

  lifecycle.subscribe(() => {
    if (!isTaskStopped) merger.expectBacklog();
  });

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (!error) {
      await merger.addTaskFixes(convertLocations(data.locations, 'ellipsoid'));
    } else if (error.code !== LOCATION_UNKNOWN_ERROR_CODE) {
      logError('The location task failed', error);
    }
  });

  return {
    ...createLocationAccess(),
    setFixListener(listener) {
      fixListener = listener;
    },
    async setForegroundUpdates(isEnabled) {
      // An error ends the watcher on iOS, for example when services are switched off.
      if (!isEnabled || hasWatcherFailed) {
        watcher?.remove();
        watcher = undefined;
        hasWatcherFailed = false;
      }
      if (!isEnabled || watcher) return;
      watcher = await Location.watchPositionAsync(
        UPDATE_OPTIONS,
        (location) => merger.addWatcherFixes(convertLocations([location], watcherDatum)),
        (reason) => {
          hasWatcherFailed = true;
          logError('The location watcher failed', reason);
        },
      );
    },
    async setBackgroundUpdates(isEnabled) {
      if (isEnabled) {
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
      isTaskStopped = !isEnabled;
      if (isTaskStopped) merger.flushQueue();
    },
  };
}

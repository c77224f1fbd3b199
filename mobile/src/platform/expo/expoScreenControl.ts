import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';
import type { ScreenControl, ScreenOrientation } from '../screenControl';
import type { Unsubscribe } from '../subscription';
import { logError } from './logError';

const KEEP_AWAKE_TAG = 'waymeter';

/** Android reports a rotation only if the window size changes, which a 180° rotation does not do. */
const ANDROID_POLL_INTERVAL_MS = 500;

const ORIENTATIONS: Partial<Record<Orientation, ScreenOrientation>> = {
  [Orientation.PORTRAIT_UP]: 'portraitUp',
  [Orientation.PORTRAIT_DOWN]: 'portraitDown',
  [Orientation.LANDSCAPE_LEFT]: 'landscapeLeft',
  [Orientation.LANDSCAPE_RIGHT]: 'landscapeRight',
};

const ORIENTATION_LOCKS: Record<ScreenOrientation, OrientationLock> = {
  portraitUp: OrientationLock.PORTRAIT_UP,
  portraitDown: OrientationLock.PORTRAIT_DOWN,
  landscapeLeft: OrientationLock.LANDSCAPE_LEFT,
  landscapeRight: OrientationLock.LANDSCAPE_RIGHT,
};

function logRejection(error: unknown): void {
  logError('The OS rejected a screen request', error);
}

function watchOrientation(listener: (orientation: ScreenOrientation) => void): Unsubscribe {
  let isSubscribed = true;
  let lastOrientation: ScreenOrientation | undefined;

  function reportOrientation(value: Orientation): void {
    const orientation = ORIENTATIONS[value];
    if (!isSubscribed || !orientation || orientation === lastOrientation) return;
    lastOrientation = orientation;
    listener(orientation);
  }

  function pollOrientation(): void {
    getOrientationAsync().then(reportOrientation, logRejection);
  }

  pollOrientation();
  const subscription = addOrientationChangeListener(({ orientationInfo }) => {
    reportOrientation(orientationInfo.orientation);
  });
  const intervalId =
    Platform.OS === 'android' ? setInterval(pollOrientation, ANDROID_POLL_INTERVAL_MS) : undefined;

  return () => {
    isSubscribed = false;
    subscription.remove();
    clearInterval(intervalId);
  };
}

export function createExpoScreenControl(): ScreenControl {
  const enabledTags = new Set<string>();

  return {
    setKeepAwake(tag, isEnabled) {
      const wasAwake = enabledTags.size > 0;
      if (isEnabled) enabledTags.add(tag);
      else enabledTags.delete(tag);
      const isAwake = enabledTags.size > 0;
      if (isAwake === wasAwake) return;
      // Android retains a tag when its activity is destroyed, and keeps a new activity awake only
      // if it holds no tag. So all owners share one native tag, which is released before each use.
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logRejection);
      if (isAwake) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logRejection);
    },
    lockOrientation(orientation) {
      lockAsync(ORIENTATION_LOCKS[orientation]).catch(logRejection);
    },
    unlockOrientation() {
      unlockAsync().catch(logRejection);
    },
    watchOrientation,
  };
}

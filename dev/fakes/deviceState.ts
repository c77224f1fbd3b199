import type { CompassReading } from '@waymeter/mobile/src/platform/compassSensors';
import type { TextFile } from '@waymeter/mobile/src/platform/fileSaver';
import type { LocationAccess } from '@waymeter/mobile/src/platform/location';
import type { ScreenOrientation } from '@waymeter/mobile/src/platform/screenControl';
import type { MotionAccess } from '@waymeter/mobile/src/platform/stepCounter';
import type { Unsubscribe } from '@waymeter/mobile/src/platform/subscription';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a test or the simulator panel sets. */
export interface DeviceInputs {
  locationAccess: LocationAccess;
  /** The access that the user chooses at the first location prompt. */
  locationPromptResult: LocationAccess;
  motionAccess: MotionAccess;
  motionPromptResult: MotionAccess;
  /** True behaves as iOS, false as Android. */
  countsStepsInBackground: boolean;
  hasMagnetometer: boolean;
  compassReading: CompassReading | null;
  orientation: ScreenOrientation;
  isForeground: boolean;
  isOnline: boolean;
  areTilesFailing: boolean;
  areWritesFailing: boolean;
  isAlertOutputFailing: boolean;
  isDirectoryPickerCancelled: boolean;
}

/** What the app has asked of the device. */
interface DeviceOutputs {
  hasForegroundUpdates: boolean;
  hasBackgroundUpdates: boolean;
  compassListenerCount: number;
  toneCount: number;
  vibrationCount: number;
  keepAwakeTags: string[];
  lockedOrientation: ScreenOrientation | null;
  openedSettings: 'app' | 'location' | null;
  savedFiles: TextFile[];
  loggedErrors: string[];
}

export type DeviceState = DeviceInputs & DeviceOutputs;
export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(inputs: Partial<DeviceInputs> = {}): DeviceStore {
  return createStore<DeviceState>(() => ({
    locationAccess: 'always',
    locationPromptResult: 'whileInUse',
    motionAccess: 'granted',
    motionPromptResult: 'granted',
    countsStepsInBackground: true,
    hasMagnetometer: true,
    compassReading: null,
    orientation: 'portraitUp',
    isForeground: true,
    isOnline: true,
    areTilesFailing: false,
    areWritesFailing: false,
    isAlertOutputFailing: false,
    isDirectoryPickerCancelled: false,
    ...inputs,
    hasForegroundUpdates: false,
    hasBackgroundUpdates: false,
    compassListenerCount: 0,
    toneCount: 0,
    vibrationCount: 0,
    keepAwakeTags: [],
    lockedOrientation: null,
    openedSettings: null,
    savedFiles: [],
    loggedErrors: [],
  }));
}

export function watchField<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

import type { ScreenControl } from '@waymeter/mobile/src/platform/screenControl';
import { watchField, type DeviceStore } from './deviceState';

export function createFakeScreenControl(device: DeviceStore): ScreenControl {
  return {
    setKeepAwake(tag, isEnabled) {
      const otherTags = device.getState().keepAwakeTags.filter((other) => other !== tag);
      device.setState({ keepAwakeTags: isEnabled ? [...otherTags, tag] : otherTags });
    },
    lockOrientation: (orientation) => device.setState({ lockedOrientation: orientation }),
    unlockOrientation: () => device.setState({ lockedOrientation: null }),
    watchOrientation(listener) {
      listener(device.getState().orientation);
      return watchField(device, 'orientation', listener);
    },
  };
}

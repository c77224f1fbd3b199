import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useRuntime } from '../runtime/useRuntime';
import { PocketModeButton } from './PocketModeButton';
import { useMotionAccess } from './useMotionAccess';
import { useWalkState } from './useWalkState';

/** Says why steps are not counted, or under which condition they are. */
function CountingNotice(): ReactElement | null {
  const { access, services } = useRuntime();
  const hasWalk = useWalkState((state) => state.walk !== null);

  switch (useMotionAccess()) {
    case 'undetermined':
      return (
        <Notice tone="info" message="Waymeter needs motion access to count your steps.">
          <Button label="Allow" variant="plain" onPress={access.requestMotion} />
        </Notice>
      );
    case 'denied':
      return (
        <Notice tone="warning" message="Motion access is off, so steps cannot be counted.">
          <Button
            label="Open settings"
            variant="plain"
            onPress={services.systemSettings.openAppSettings}
          />
        </Notice>
      );
    case 'noHardware':
      return (
        <Notice
          tone="warning"
          message="This device cannot count steps. The speedometer still measures your walking speed and distance."
        />
      );
    case 'granted':
      if (!hasWalk || services.stepCounter.countsInBackground) return null;
      return (
        <Notice tone="info" message="Keep Waymeter on screen. A locked phone can miss steps.">
          <PocketModeButton />
        </Notice>
      );
  }
}

export function PedometerNotices(): ReactElement {
  const { walkRecorder } = useRuntime();
  const isWriteFailing = useWalkState((state) => state.isWriteFailing);
  return (
    <>
      {isWriteFailing && (
        <Notice tone="danger" message="Walk not saved yet. Free some storage.">
          <Button label="Save now" variant="plain" onPress={walkRecorder.flushWrites} />
        </Notice>
      )}
      <CountingNotice />
    </>
  );
}

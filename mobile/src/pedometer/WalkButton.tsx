import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { useDoubleTapGuard } from '../runtime/useDoubleTapGuard';
import { useRuntime } from '../runtime/useRuntime';
import { useMotionAccess } from './useMotionAccess';
import { useWalkState } from './useWalkState';

/** Start or Stop. Stop works whatever the motion access is. */
export function WalkButton(): ReactElement {
  const { access, walkRecorder } = useRuntime();
  const motionAccess = useMotionAccess();
  const hasWalk = useWalkState((state) => state.walk !== null);
  const runUnlessDoubleTap = useDoubleTapGuard();

  async function startWalk(): Promise<void> {
    if (motionAccess === 'undetermined') await access.requestMotion();
    walkRecorder.startWalk();
  }

  async function stopWalk(): Promise<void> {
    const walk = await walkRecorder.stopWalk();
    if (walk) router.navigate(`/walks/${walk.id}`);
  }

  if (hasWalk) {
    return <Button label="Stop" icon="stop" isLarge onPress={() => runUnlessDoubleTap(stopWalk)} />;
  }
  const isDisabled = motionAccess === 'denied' || motionAccess === 'noHardware';
  return (
    <Button
      label="Start"
      icon="play"
      isLarge
      isDisabled={isDisabled}
      onPress={() => runUnlessDoubleTap(startWalk)}
    />
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { useRuntime } from '../runtime/useRuntime';
import { useMotionAccess } from './useMotionAccess';
import { useWalkState } from './useWalkState';

/** Start or Stop. Stop works whatever the motion access is. */
export function WalkButton(): ReactElement {
  const { access, walkRecorder } = useRuntime();
  const motionAccess = useMotionAccess();
  const hasWalk = useWalkState((state) => state.walk !== null);
  // Keeps the second tap of a double tap from starting another walk.
  const [isStopping, setIsStopping] = useState(false);

  async function startWalk(): Promise<void> {
    if (motionAccess === 'undetermined') await access.requestMotion();
    walkRecorder.startWalk();
  }

  async function stopWalk(): Promise<void> {
    setIsStopping(true);
    const walk = await walkRecorder.stopWalk();
    if (walk) router.navigate(`/walks/${walk.id}`);
    setIsStopping(false);
  }

  if (hasWalk || isStopping) {
    return <Button label="Stop" icon="stop" isLarge isBusy={isStopping} onPress={stopWalk} />;
  }
  const isDisabled = motionAccess === 'denied' || motionAccess === 'noHardware';
  return <Button label="Start" icon="play" isLarge isDisabled={isDisabled} onPress={startWalk} />;
}

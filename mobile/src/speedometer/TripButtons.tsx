import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useRecorderState } from '../runtime/useRecorderState';
import { useRuntime } from '../runtime/useRuntime';

export function TripButtons(): ReactElement {
  const { recorder } = useRuntime();
  const tripState = useRecorderState((state) => state.trip?.state);

  async function stopTrip(): Promise<void> {
    const trip = await recorder.stopTrip();
    if (trip) router.navigate(`/trips/${trip.id}`);
  }

  if (!tripState) {
    return <Button label="Start" icon="play" isLarge onPress={() => recorder.startTrip()} />;
  }
  return (
    <ButtonRow>
      {tripState === 'paused' ? (
        <Button label="Resume" icon="play" isLarge onPress={() => recorder.resumeTrip()} />
      ) : (
        <Button label="Pause" icon="pause" isLarge onPress={() => recorder.pauseTrip()} />
      )}
      <Button label="Stop" icon="stop" variant="outlined" isLarge onPress={stopTrip} />
    </ButtonRow>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDoubleTapGuard } from '../../runtime/useDoubleTapGuard';
import { useRecorderState } from '../../runtime/useRecorderState';
import { useRuntime } from '../../runtime/useRuntime';
import { useColors } from '../../theme/useColors';
import { useOrientation } from '../layouts/useOrientation';
import { DisplayButton } from './DisplayButton';
import { DOCK_STYLES } from './dock';

export function TripButtons(): ReactElement {
  const { recorder } = useRuntime();
  const colors = useColors();
  const orientation = useOrientation();
  const tripState = useRecorderState((state) => state.trip?.state);
  const runUnlessDoubleTap = useDoubleTapGuard();
  const isStacked = orientation === 'landscape';
  const isPaused = tripState === 'paused';

  function togglePause(): Promise<void> {
    return isPaused ? recorder.resumeTrip() : recorder.pauseTrip();
  }

  async function stopTrip(): Promise<void> {
    const trip = await recorder.stopTrip();
    if (trip) router.navigate(`/trips/${trip.id}`);
  }

  return (
    <View style={[DOCK_STYLES[orientation], { backgroundColor: colors.page }]}>
      {tripState ? (
        <>
          <DisplayButton
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            isFilled
            isStacked={isStacked}
            onPress={() => runUnlessDoubleTap(togglePause)}
          />
          <DisplayButton
            label="Stop"
            icon="stop"
            isStacked={isStacked}
            onPress={() => runUnlessDoubleTap(stopTrip)}
          />
        </>
      ) : (
        <DisplayButton
          label="Start"
          icon="play"
          isFilled
          isStacked={isStacked}
          onPress={() => runUnlessDoubleTap(() => recorder.startTrip())}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Metric } from '../metrics/Metric';
import { TabPage } from '../navigation/TabPage';
import { LocationGate } from '../permissions/LocationGate';
import { useRecorderState } from '../runtime/useRecorderState';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { RouteMap } from './RouteMap';
import { useLiveRoute } from './useLiveRoute';

const NO_SIGNAL_MESSAGE = 'Searching for signal';

function LiveMap(): ReactElement {
  const { lines, start } = useLiveRoute();
  const fix = useRecorderState((state) => state.fix);
  const hasSignal = useRecorderState((state) => state.signal !== 'none');
  if (!fix) {
    return (
      <EmptyState
        icon="locate-outline"
        title={NO_SIGNAL_MESSAGE}
        message="The map appears once your position is known. A clear view of the sky helps."
      />
    );
  }
  return (
    <>
      <RouteMap lines={lines} start={start} end={fix} isLive />
      {!hasSignal && <Notice tone="info" message={NO_SIGNAL_MESSAGE} />}
    </>
  );
}

export function MapScreen(): ReactElement {
  const styles = useStyles();
  return (
    <TabPage title="Map">
      <LocationGate>
        <LiveMap />
        <View style={styles.stats}>
          <View style={styles.speedColumn}>
            <Metric id="speed" />
          </View>
          <View style={styles.distanceColumn}>
            <Metric id="distance" />
          </View>
          <Metric id="stopwatch" />
        </View>
      </LocationGate>
    </TabPage>
  );
}

const useStyles = createStylesHook((colors) => ({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  // Equal columns would wrap, and resize the map, at 100 km/h on a narrow phone.
  speedColumn: { minWidth: '38%' },
  distanceColumn: { minWidth: '32%' },
}));

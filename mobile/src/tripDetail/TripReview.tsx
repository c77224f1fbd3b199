import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ScrollContent } from '../components/ScrollContent';
import { Spinner } from '../components/Spinner';
import { ExportButtons } from '../export/ExportButtons';
import { MapButton } from '../map/MapButton';
import { BASE_MAP_HEIGHT, RouteMap } from '../map/RouteMap';
import { useRuntime } from '../runtime/useRuntime';
import { createStylesHook } from '../theme/createStylesHook';
import { useWindowLayout } from '../theme/useWindowLayout';
import type { Trip } from '../trips/trip';
import { SpeedChart } from './SpeedChart';
import { TripHeadline } from './TripHeadline';
import { TripStatistics } from './TripStatistics';
import { loadTripTrack, type TripTrack } from './tripTrack';

/** Reserved while the points load, so that the statistics do not move when the chart appears. */
const CHART_HEIGHT = 200;

interface TripMapProps {
  track: TripTrack | undefined;
  selectedIndex: number | null;
  isExpanded: boolean;
  onToggleExpanded(): void;
}

function TripMap(props: TripMapProps): ReactElement {
  const { track, selectedIndex, isExpanded, onToggleExpanded } = props;
  const styles = useStyles();
  const start = track?.points[0];
  const end = track?.points.at(-1);
  if (!track || !start || !end) {
    return (
      <View style={styles.loadingMap}>
        <Spinner />
      </View>
    );
  }
  const selection = selectedIndex === null ? undefined : track.points[selectedIndex];
  return (
    <RouteMap lines={track.routeLines} start={start} end={end} selection={selection}>
      <MapButton
        icon={isExpanded ? 'contract-outline' : 'expand-outline'}
        label={isExpanded ? 'Shrink map' : 'Enlarge map'}
        onPress={onToggleExpanded}
      />
    </RouteMap>
  );
}

/** The body of Trip Detail. The map does not scroll, so it stays in view beside the chart. */
export function TripReview({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const { trips } = useRuntime();
  const { isLandscape } = useWindowLayout();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  // Points never change, so a rename does not read them again. They are too large to keep cached.
  const {
    data: track,
    isError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['tripTrack', trip.id],
    queryFn: () => loadTripTrack(trips, trip.id),
    staleTime: Infinity,
    gcTime: 0,
  });
  const hasPoints = trip.pointCount > 0;
  const hasChart = track && track.points.length > 1 && track.speedSeries.lines.length > 0;

  return (
    <View style={[styles.page, isLandscape && styles.row]}>
      {hasPoints && !isError && (
        <View style={isLandscape ? styles.landscapeMap : styles.portraitMap}>
          <TripMap
            track={track}
            selectedIndex={selectedIndex}
            isExpanded={isMapExpanded}
            onToggleExpanded={() => setIsMapExpanded(!isMapExpanded)}
          />
        </View>
      )}
      <View style={[styles.details, isMapExpanded && styles.hidden]}>
        <ScrollContent>
          {!hasPoints && <Notice tone="info" message="No route was recorded for this trip." />}
          {isError && (
            <Notice tone="danger" message="The route could not be read.">
              <Button label="Retry" variant="plain" onPress={refetch} />
            </Notice>
          )}
          <TripHeadline trip={trip} />
          {isPending && trip.pointCount > 1 && <View style={styles.loadingChart} />}
          {hasChart && (
            <SpeedChart
              track={track}
              maxSpeedMs={trip.maxSpeedMs}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          )}
          <TripStatistics trip={trip} />
          {hasPoints && <ExportButtons trip={trip} />}
        </ScrollContent>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1 },
  row: { flexDirection: 'row' },
  portraitMap: {
    flexGrow: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  landscapeMap: { flex: 8, borderTopWidth: 1, borderRightWidth: 1, borderColor: colors.divider },
  details: { flex: 10 },
  hidden: { display: 'none' },
  loadingMap: { flexGrow: 1, flexBasis: BASE_MAP_HEIGHT },
  loadingChart: { height: CHART_HEIGHT },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../components/Notice';
import { useLayoutSize } from '../components/useLayoutSize';
import type { MapContentProps, MapLine, MapMarker } from '../platform/mapView';
import { useAppHost } from '../runtime/AppHostContext';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { Coordinate } from '../tracking/geodesy';
import { GridMap } from './GridMap';
import { MapButton } from './MapButton';
import { MarkerDot } from './MarkerDot';
import { FOLLOWING, useCamera, WHOLE_ROUTE } from './useCamera';
import { useTiles } from './useTiles';

/** The map's height before it grows or shrinks to fit. A banner adds to it. */
export const BASE_MAP_HEIGHT = 150;
const ROUTE_WIDTH = 4;

interface RouteMapProps extends PropsWithChildren {
  lines: MapLine[];
  start: Coordinate | null;
  end: Coordinate;
  selection?: Coordinate;
  /** Whether `end` is the current position, which the camera can follow. */
  isLive?: boolean;
}

function listMarkers({ start, end, selection, isLive }: RouteMapProps): MapMarker[] {
  const markers: MapMarker[] = [{ kind: isLive ? 'position' : 'end', coordinate: end }];
  if (start) markers.unshift({ kind: 'start', coordinate: start });
  if (selection) markers.push({ kind: 'selection', coordinate: selection });
  return markers;
}

/** A route on tiles or, without them, on the grid. `children` are further map buttons. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const { lines, end, isLive = false, children } = props;
  const { MapView } = useAppHost();
  const colors = useColors();
  const tiles = useTiles();
  const [size, handleLayout] = useLayoutSize();

  // A close view of the grid has no streets to show, so the grid starts with the whole route.
  const hasRoute = lines.length > 0;
  const defaultMode = isLive && !(tiles.isGridShown && hasRoute) ? FOLLOWING : WHOLE_ROUTE;
  const { camera, modeKind, ...control } = useCamera(defaultMode, { lines, end, size });

  const content: MapContentProps | null = size &&
    camera && {
      size,
      camera,
      lines,
      markers: listMarkers(props),
      routeColor: colors.accent,
      routeWidth: ROUTE_WIDTH,
      renderMarker: (kind) => <MarkerDot kind={kind} />,
      onUserMove: control.handleUserMove,
    };

  return (
    <View style={styles.fill}>
      {!tiles.areAvailable && <Notice tone="warning" message="Map tiles unavailable offline" />}
      <View
        role="group"
        aria-label="Route map"
        style={[styles.fill, styles.mapArea]}
        onLayout={handleLayout}
      >
        {content && tiles.isMapMounted && (
          <View aria-hidden={tiles.isGridShown} style={StyleSheet.absoluteFill}>
            <MapView
              {...content}
              isUserCamera={modeKind === 'user'}
              onTilesLoaded={tiles.handleLoaded}
              onTilesFailed={tiles.handleFailed}
            />
          </View>
        )}
        {content && tiles.isGridShown && <GridMap {...content} />}
        <View style={styles.buttons}>
          {children}
          {tiles.areAvailable && (
            <MapButton
              icon={tiles.isGridShown ? 'map-outline' : 'grid-outline'}
              label={tiles.isGridShown ? 'Show map tiles' : 'Show grid'}
              onPress={tiles.toggleGrid}
            />
          )}
          {isLive && (
            <MapButton
              icon={modeKind === 'following' ? 'navigate' : 'navigate-outline'}
              color={modeKind === 'following' ? 'accent' : 'text'}
              label="Recentre"
              onPress={control.followPosition}
            />
          )}
          {modeKind !== 'wholeRoute' && (hasRoute || !isLive) && (
            <MapButton
              icon="analytics-outline"
              label="Show whole route"
              onPress={control.showWholeRoute}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  mapArea: { flexBasis: BASE_MAP_HEIGHT },
  buttons: {
    position: 'absolute',
    inset: SPACING.sm,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

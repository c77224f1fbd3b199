import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { ThemedText } from '../components/ThemedText';
import type { MapContentProps } from '../platform/mapView';
import { useSettings } from '../settings/useSettings';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { Size } from '../units/size';
import { computeMetresPerDp, createProjection, type ScreenPoint } from './camera';
import { computeMapScale, type MapScale } from './mapScale';
import { RouteCanvas } from './RouteCanvas';

const CELLS_PER_SCALE_BAR = 2;

/** Returns the SVG path of a square grid that covers `size` and has a corner at `origin`. */
function buildGridPath(origin: ScreenPoint, spacing: number, size: Size): string {
  let path = '';
  for (let x = origin.x % spacing; x < size.width; x += spacing) path += `M${x},0V${size.height}`;
  for (let y = origin.y % spacing; y < size.height; y += spacing) path += `M0,${y}H${size.width}`;
  return path;
}

function ScaleBar({ widthDp, label }: MapScale): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Scale: ${label}`} style={styles.scale}>
      <View style={[styles.bar, { width: widthDp }]} />
      <ThemedText variant="caption" color="secondaryText">
        {label}
      </ThemedText>
    </View>
  );
}

/** The map without tiles: the route on a blank grid, with a scale bar. */
export function GridMap(props: MapContentProps): ReactElement {
  const { camera, size } = props;
  const styles = useStyles();
  const colors = useColors();
  const scale = computeMapScale(computeMetresPerDp(camera, size), useSettings());
  // A grid that is fixed to the ground shows movement while the camera follows the position.
  const [gridOrigin] = useState(camera.center);
  const origin = createProjection(camera, size)(gridOrigin);
  return (
    <View testID="map-grid" style={[StyleSheet.absoluteFill, styles.ground]}>
      <RouteCanvas {...props}>
        <Path
          d={buildGridPath(origin, scale.widthDp / CELLS_PER_SCALE_BAR, size)}
          stroke={colors.divider}
        />
      </RouteCanvas>
      <ScaleBar {...scale} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ground: { backgroundColor: colors.header },
  scale: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondaryText },
}));

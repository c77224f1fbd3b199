import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../platform/mapView';
import { createStylesHook } from '../theme/createStylesHook';

export const MARKER_SIZE = 20;

const LABELS: Record<MapMarker['kind'], string> = {
  start: 'Start of the route',
  end: 'End of the route',
  position: 'Your position',
  selection: 'Selected point',
};

export function MarkerDot({ kind }: Pick<MapMarker, 'kind'>): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={LABELS[kind]} style={styles.frame}>
      <View style={[styles.dot, styles[kind]]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.surface,
  },
  dot: { flex: 1, borderRadius: MARKER_SIZE / 2 },
  start: { borderWidth: 3, borderColor: colors.accent },
  end: { backgroundColor: colors.accent },
  position: { backgroundColor: colors.accent },
  selection: { backgroundColor: colors.warning },
}));

import { memo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { G, Path, Svg } from 'react-native-svg';
import type { MapCamera, MapContentProps } from '../platform/mapView';
import { createCamera, createProjection, panCamera } from './camera';
import { MARKER_SIZE } from './MarkerDot';
import { buildRoutePath } from './routePath';

function useCameraGesture({ camera, size, onUserMove }: MapContentProps): ComposedGesture {
  // Several gesture events can arrive between two renders, and each builds on the previous one.
  const gestureCamera = useRef(camera);

  function moveCamera(nextCamera: MapCamera): void {
    gestureCamera.current = nextCamera;
    onUserMove(nextCamera);
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    disableReanimated: true,
    averageTouches: true,
    onBegin() {
      gestureCamera.current = camera;
    },
    onUpdate({ changeX, changeY }) {
      moveCamera(panCamera(gestureCamera.current, size, { x: changeX, y: changeY }));
    },
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    disableReanimated: true,
    onUpdate({ scaleChange }) {
      const { center, lonSpanDeg } = gestureCamera.current;
      moveCamera(createCamera(center, lonSpanDeg / scaleChange));
    },
  });
  return useSimultaneousGestures(pan, pinch);
}

/** Memoized, so that a moving marker does not project the route again. */
const RoutePaths = memo(function RoutePaths({
  lines,
  camera,
  size,
  routeWidth,
}: Pick<MapContentProps, 'lines' | 'camera' | 'size' | 'routeWidth'>): ReactElement {
  const solidLines = lines.filter((line) => !line.isDotted);
  const dottedLines = lines.filter((line) => line.isDotted);
  return (
    <G fill="none" strokeWidth={routeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path testID="solid-route" d={buildRoutePath(solidLines, camera, size)} />
      <Path
        testID="dotted-route"
        d={buildRoutePath(dottedLines, camera, size)}
        strokeDasharray={[0.1, 2 * routeWidth]}
      />
    </G>
  );
});

/** Draws a route and its markers over `children`, which are SVG elements. It pans and zooms. */
export function RouteCanvas(props: PropsWithChildren<MapContentProps>): ReactElement {
  const { camera, size, lines, markers, routeColor, routeWidth, renderMarker, children } = props;
  const gesture = useCameraGesture(props);
  const project = createProjection(camera, size);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.canvas}>
        <Svg {...size} aria-hidden>
          {children}
          <G stroke={routeColor}>
            <RoutePaths lines={lines} camera={camera} size={size} routeWidth={routeWidth} />
          </G>
        </Svg>
        {markers.map(({ kind, coordinate }) => {
          const { x, y } = project(coordinate);
          return (
            <View key={kind} style={[styles.marker, { left: x, top: y }]}>
              {renderMarker(kind)}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
});

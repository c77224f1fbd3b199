import Constants from 'expo-constants';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  Marker,
  Polyline,
  type Camera,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Coordinate } from '../../tracking/geodesy';
import type { MapCamera, MapLine, MapViewProps } from '../mapView';

const IS_GOOGLE_MAP = Platform.OS === 'android';
/** Ends before the next fix arrives. */
const CAMERA_ANIMATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google's zoom level 0 shows the world at this width, and each level doubles it. */
const WORLD_WIDTH_DP = 256;
/** So small that the longitude span alone sets the zoom. iOS replaces 0 with its current span. */
const LAT_SPAN_DEG = 1e-5;

function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Google's map gets a zoom level, because moving to a region throws while it has no size. */
function convertToGoogleCamera({ center, lonSpanDeg }: MapCamera, width: number): Camera {
  const zoom = Math.log2((360 / lonSpanDeg) * (width / WORLD_WIDTH_DP));
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

function convertToRegion({ center, lonSpanDeg }: MapCamera): Region {
  return { ...convertToLatLng(center), latitudeDelta: LAT_SPAN_DEG, longitudeDelta: lonSpanDeg };
}

function convertToCamera({ latitude, longitude, longitudeDelta }: Region): MapCamera {
  // Android subtracts the west edge from the east edge, which is negative across longitude 180.
  const lonSpanDeg = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { center: { lat: latitude, lon: longitude }, lonSpanDeg };
}

function moveCamera(map: NativeMapView | null, camera: MapCamera, width: number): void {
  if (IS_GOOGLE_MAP) {
    map?.animateCamera(convertToGoogleCamera(camera, width), { duration: CAMERA_ANIMATION_MS });
  } else {
    map?.animateToRegion(convertToRegion(camera), CAMERA_ANIMATION_MS);
  }
}

interface RouteLineProps {
  line: MapLine;
  color: string;
  width: number;
}

/** Memoized, because the native side rebuilds a polyline whenever its coordinates are set. */
const RouteLine = memo(function RouteLine({ line, color, width }: RouteLineProps): ReactElement {
  // Android takes the dash pattern in physical pixels, unlike the width.
  const dotSpacing = IS_GOOGLE_MAP ? width * PixelRatio.get() : 2 * width;
  return (
    <Polyline
      coordinates={line.coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={line.isDotted ? [1, dotSpacing] : undefined}
    />
  );
});

function NativeMap(props: MapViewProps): ReactElement {
  const { camera, isUserCamera, routeColor, routeWidth, onUserMove } = props;
  const { width } = props.size;
  const {
    center: { lat, lon },
    lonSpanDeg,
  } = camera;
  const mapRef = useRef<NativeMapView>(null);
  const [initialView] = useState(() =>
    IS_GOOGLE_MAP
      ? { initialCamera: convertToGoogleCamera(camera, width) }
      : { initialRegion: convertToRegion(camera) },
  );
  const [isLoaded, setIsLoaded] = useState(false);

  // Google reports loaded tiles only once the camera is at rest, so it is held until then.
  useEffect(() => {
    if (!isLoaded || isUserCamera) return;
    moveCamera(mapRef.current, { center: { lat, lon }, lonSpanDeg }, width);
  }, [lat, lon, lonSpanDeg, width, isLoaded, isUserCamera]);

  function handleLoaded(): void {
    // The user can have moved the grid that covered this map.
    if (!isLoaded && isUserCamera) moveCamera(mapRef.current, camera, width);
    setIsLoaded(true);
    props.onTilesLoaded();
  }

  function handleGesture(): void {
    if (!isUserCamera) onUserMove(camera);
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={IS_GOOGLE_MAP ? 'google' : undefined}
      {...initialView}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Apple's map has no event for tiles. It is ready when it starts to render.
      onMapReady={IS_GOOGLE_MAP ? undefined : handleLoaded}
      onMapLoaded={handleLoaded}
      // Apple's map never sets isGesture, so drags and double taps are observed as well.
      onRegionChangeStart={(_region, { isGesture }) => isGesture && handleGesture()}
      onPanDrag={handleGesture}
      onDoublePress={handleGesture}
      onRegionChangeComplete={(region) => isUserCamera && onUserMove(convertToCamera(region))}
    >
      {props.lines.map((line, index) => (
        // Android keeps a polyline's dash pattern when the prop is removed.
        <RouteLine
          key={`${index}-${line.isDotted}`}
          line={line}
          color={routeColor}
          width={routeWidth}
        />
      ))}
      {props.markers.map(({ kind, coordinate }, index) => (
        // Android draws a marker from a bitmap, which a change of colours does not refresh.
        <Marker
          key={`${kind}-${routeColor}`}
          coordinate={convertToLatLng(coordinate)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
        >
          {props.renderMarker(kind)}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** Google's map on Android, where mounting it without a key crashes the app, and Apple's on iOS. */
export function ExpoMapView(props: MapViewProps): ReactElement | null {
  const { onTilesFailed } = props;
  const isKeyMissing = IS_GOOGLE_MAP && Constants.expoConfig?.extra?.hasGoogleMapsKey !== true;

  useEffect(() => {
    if (isKeyMissing) onTilesFailed();
  }, [isKeyMissing, onTilesFailed]);

  return isKeyMissing ? null : <NativeMap {...props} />;
}

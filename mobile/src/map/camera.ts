import type { MapCamera } from '../platform/mapView';
import { computeDistanceM, RADIANS_PER_DEGREE, type Coordinate } from '../tracking/geodesy';
import { unwrapAngle, wrapAngle } from '../units/angle';
import type { Size } from '../units/size';

/** A position in dp from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

const EQUATOR_METRES_PER_DEGREE = computeDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 });
/** Web Mercator ends here, because it puts the poles at infinity. */
const MAX_LATITUDE = 85;
/** From about 50 m to almost the whole world, which the native maps would read as a span of 0. */
const LON_SPAN_RANGE_DEG = [0.0005, 350] as const;
/** A closer view of a short route would show mostly position noise. */
const MIN_FITTED_METRES_PER_DP = 0.5;
/** About one kilometre across a phone. */
const STREET_METRES_PER_DP = 2.5;
/** Keeps a fitted route clear of the buttons on the right and the scale bar below. */
const FIT_INSETS = { left: 28, right: 72, top: 24, bottom: 40 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Mercator's northing, in the length of degrees of longitude. */
function convertToNorthing(lat: number): number {
  const latRad = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(latRad)) / RADIANS_PER_DEGREE;
}

function convertToLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function computeMetresPerLonDegree(lat: number): number {
  const latRad = Math.min(Math.abs(lat), MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return EQUATOR_METRES_PER_DEGREE * Math.cos(latRad);
}

/** Limits both values to what every map can show. */
export function createCamera({ lat, lon }: Coordinate, lonSpanDeg: number): MapCamera {
  return {
    center: { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lon: wrapAngle(lon) },
    lonSpanDeg: clampValue(lonSpanDeg, ...LON_SPAN_RANGE_DEG),
  };
}

export function createStreetCamera(center: Coordinate, { width }: Size): MapCamera {
  const widthM = width * STREET_METRES_PER_DP;
  return createCamera(center, widthM / computeMetresPerLonDegree(center.lat));
}

/** The scale at the centre of the map. */
export function computeMetresPerDp({ center, lonSpanDeg }: MapCamera, { width }: Size): number {
  return (lonSpanDeg * computeMetresPerLonDegree(center.lat)) / width;
}

export function createProjection(
  { center, lonSpanDeg }: MapCamera,
  { width, height }: Size,
): (coordinate: Coordinate) => ScreenPoint {
  const dpPerDegree = width / lonSpanDeg;
  const centerNorthing = convertToNorthing(center.lat);
  return ({ lat, lon }) => ({
    x: width / 2 + wrapAngle(lon - center.lon) * dpPerDegree,
    y: height / 2 - (convertToNorthing(lat) - centerNorthing) * dpPerDegree,
  });
}

/** Returns the camera after the map's content has been dragged by `offset`. */
export function panCamera(camera: MapCamera, size: Size, offset: ScreenPoint): MapCamera {
  const { center, lonSpanDeg } = camera;
  const degreesPerDp = lonSpanDeg / size.width;
  const lat = convertToLatitude(convertToNorthing(center.lat) + offset.y * degreesPerDp);
  return createCamera({ lat, lon: center.lon - offset.x * degreesPerDp }, lonSpanDeg);
}

/** Returns the camera that shows all of `path`, which holds at least one coordinate. */
export function fitCamera(path: Coordinate[], size: Size): MapCamera {
  let previousLon = 0;
  const lons = path.map(({ lon }) => (previousLon = unwrapAngle(lon, previousLon)));
  const lats = path.map(({ lat }) => lat);
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const south = convertToNorthing(Math.min(...lats));
  const north = convertToNorthing(Math.max(...lats));
  const center = { lat: convertToLatitude((south + north) / 2), lon: (west + east) / 2 };

  const { left, right, top, bottom } = FIT_INSETS;
  const degreesPerDp = Math.max(
    (east - west) / Math.max(size.width - left - right, 1),
    (north - south) / Math.max(size.height - top - bottom, 1),
    MIN_FITTED_METRES_PER_DP / computeMetresPerLonDegree(center.lat),
  );
  const centeredCamera = createCamera(center, degreesPerDp * size.width);
  return panCamera(centeredCamera, size, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

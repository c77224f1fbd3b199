const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** Five decimals of a degree are about one metre. */
const COORDINATE_DECIMALS = 5;

export function getCompassPoint(headingDeg: number): string {
  return COMPASS_POINTS[Math.round(headingDeg / 45)] ?? 'N';
}

/** Whole degrees from 0° to 359°. */
export function formatDegrees(headingDeg: number): string {
  return `${Math.round(headingDeg) % 360}°`;
}

export function formatHeading(headingDeg: number): string {
  return `${getCompassPoint(headingDeg)} ${formatDegrees(headingDeg)}`;
}

export function formatLatitude(lat: number): string {
  return `${Math.abs(lat).toFixed(COORDINATE_DECIMALS)}° ${lat < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(lon: number): string {
  return `${Math.abs(lon).toFixed(COORDINATE_DECIMALS)}° ${lon < 0 ? 'W' : 'E'}`;
}

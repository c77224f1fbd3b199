import { formatHeading, formatLatitude, formatLongitude } from './angleFormat';
import { joinQuantity } from './numberFormat';
import { formatDistance, formatShortDistance, formatSpeed } from './quantityFormat';
import { formatDuration, formatTimeRange } from './timeFormat';

const DEFAULTS = { unit: 'kmh', distanceUnits: 'auto', decimals: 2 };

it.each([
  [10, {}, '36.00 km/h'],
  [10, { unit: 'mph' }, '22.37 mph'],
  [10, { unit: 'kn' }, '19.44 kn'],
  [10, { unit: 'ms', decimals: 0 }, '10 m/s'],
  [350, {}, '1,260.00 km/h'],
])('formats %d m/s with %j as %s', (speedMs, preferences, expected) => {
  expect(joinQuantity(formatSpeed(speedMs, { ...DEFAULTS, ...preferences }))).toBe(expected);
});

it.each([
  [740.4, {}, '740 m'],
  [999.6, {}, '1 km'],
  [1200, {}, '1.20 km'],
  [1_002_000, {}, '1,002 km'],
  [740, { unit: 'mph' }, '740 m'],
  [5000, { unit: 'mph' }, '3.11 mi'],
  [100, { distanceUnits: 'imperial' }, '328 ft'],
  [740, { distanceUnits: 'imperial' }, '0.46 mi'],
  [740, { distanceUnits: 'imperial', decimals: 0 }, '2,428 ft'],
  [3704, { distanceUnits: 'nautical' }, '2 NM'],
])('formats %d m with %j as %s', (distanceM, preferences, expected) => {
  expect(joinQuantity(formatDistance(distanceM, { ...DEFAULTS, ...preferences }))).toBe(expected);
});

it('shows an altitude just below sea level without a minus sign', () => {
  expect(formatShortDistance(-0.2, DEFAULTS).value).toBe('0');
});

it.each([
  [30, '00:30'],
  [59.9, '00:59'],
  [9069, '2:31:09'],
  [360_000, '100:00:00'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  ['2027-01-08T23:42:00Z', '8 January 2027, 23:21 to 23:42'],
  ['2027-01-09T10:05:00Z', '8 January 2027, 23:21 to 9 Jan, 10:05'],
])('formats a range that ends at %s as %s', (end, expected) => {
  expect(formatTimeRange('2027-01-08T23:21:00Z', end)).toBe(expected);
});

it.each([
  [47, 'NE 47°'],
  [359.7, 'N 0°'],
])('formats the heading %d as %s', (headingDeg, expected) => {
  expect(formatHeading(headingDeg)).toBe(expected);
});

it('names the hemisphere of negative coordinates', () => {
  expect([formatLatitude(-33.9), formatLongitude(-70.6)]).toEqual(['33.90000° S', '70.60000° W']);
});

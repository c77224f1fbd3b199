import { getGeoidHeightM } from '@waymeter/mobile/src/platform/expo/location/geoid';

// The expected heights are those of the full EGM96 model.
test.each([
  ['Kiel', 54.3271, 10.1809, 39.4],
  ['New York', 40.7, -74, -32.8],
  ['Sydney', -33.9, 151.2, 22.3],
  ['the North Pole', 90, 0, 13.6],
  ['the South Pole', -90, 0, -29.5],
  ['longitude 180', 0, 180, 21.2],
  ['longitude -180', 0, -180, 21.2],
])('is within 2 m at %s', (_name, lat, lon, expectedHeightM) => {
  expect(Math.abs(getGeoidHeightM({ lat, lon }) - expectedHeightM)).toBeLessThan(2);
});

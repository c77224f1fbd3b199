import {
  computeMetresPerDp,
  createProjection,
  createStreetCamera,
  fitCamera,
  panCamera,
} from '@waymeter/mobile/src/map/camera';
import { computeMapScale } from '@waymeter/mobile/src/map/mapScale';
import { buildRoutePath } from '@waymeter/mobile/src/map/routePath';
import { computeDistanceM } from '@waymeter/mobile/src/tracking/geodesy';
import { wrapAngle } from '@waymeter/mobile/src/units/angle';
import * as fc from 'fast-check';

const SIZE = { width: 400, height: 200 };
const OSLO = { lat: 60, lon: 10 };
const OSLO_CAMERA = createStreetCamera(OSLO, SIZE);

describe('the projection', () => {
  it.each([
    ['north', { lat: 60.001, lon: 10 }],
    ['east', { lat: 60, lon: 10.001 }],
  ])('draws a distance to the %s at the stated scale', (_direction, coordinate) => {
    const { x, y } = createProjection(OSLO_CAMERA, SIZE)(coordinate);
    const drawnM = Math.hypot(x - 200, y - 100) * computeMetresPerDp(OSLO_CAMERA, SIZE);
    expect(drawnM).toBeCloseTo(computeDistanceM(OSLO, coordinate), 1);
  });

  it('moves the ground by the offset of a pan', () => {
    const camera = panCamera(OSLO_CAMERA, SIZE, { x: 30, y: -20 });
    expect(createProjection(camera, SIZE)(OSLO)).toEqual({
      x: expect.closeTo(230),
      y: expect.closeTo(80),
    });
  });
});

describe('fitCamera', () => {
  it('shows every coordinate of a route anywhere on Earth', () => {
    const createRange = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const offsets = fc.array(fc.tuple(createRange(-10, 10), createRange(-40, 40)), {
      minLength: 1,
    });

    fc.assert(
      fc.property(createRange(-80, 80), createRange(-180, 180), offsets, (lat, lon, steps) => {
        const path = steps.map(([north, east]) => ({
          lat: lat + north,
          lon: wrapAngle(lon + east),
        }));
        const points = path.map(createProjection(fitCamera(path, SIZE), SIZE));
        return points.every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height);
      }),
      { seed: 1 },
    );
  });

  it('takes the short way across longitude 180', () => {
    const path = [179.9, -179.9].map((lon) => ({ lat: -17, lon }));
    expect(fitCamera(path, SIZE).lonSpanDeg).toBeLessThan(0.5);
  });

  it('shows the surroundings of a single point', () => {
    expect(computeMetresPerDp(fitCamera([OSLO], SIZE), SIZE)).toBeCloseTo(0.5);
  });
});

describe('buildRoutePath', () => {
  const CAMERA = { center: { lat: 0, lon: 0 }, lonSpanDeg: 4 };

  function buildEquatorPath(lons, camera = CAMERA) {
    const coordinates = lons.map((lon) => ({ lat: 0, lon }));
    return buildRoutePath([{ coordinates, isDotted: false }], camera, SIZE);
  }

  it('draws a visible line as one stroke', () => {
    expect(buildEquatorPath([-1, 0, 1])).toBe('M100.0,100.0L200.0,100.0L300.0,100.0');
  });

  it('clips an edge that passes through the map', () => {
    expect(buildEquatorPath([-50, 50])).toBe('M-8.0,100.0L408.0,100.0');
  });

  it('omits a line outside the map', () => {
    expect(buildEquatorPath([10, 20])).toBe('');
  });

  it('omits a line on the far side of the Earth', () => {
    expect(buildEquatorPath([-1, 1], { ...CAMERA, center: { lat: 0, lon: -180 } })).toBe('');
  });
});

describe('computeMapScale', () => {
  it.each([
    [2.5, 'auto', '200 m', 200],
    [50, 'auto', '5 km', 5000],
    [2.5, 'imperial', '1,000 ft', 304.8],
    [50, 'imperial', '2 mi', 3218.688],
    [50, 'nautical', '2 NM', 3704],
  ])('at %d m per dp in %s units draws %s', (metresPerDp, distanceUnits, label, distanceM) => {
    const scale = computeMapScale(metresPerDp, { unit: 'kmh', distanceUnits, decimals: 2 });
    expect(scale).toEqual({ label, widthDp: expect.closeTo(distanceM / metresPerDp) });
  });
});

import { buildRouteLines } from '@waymeter/mobile/src/map/route';
import { createPoints, DEGREES_PER_METRE, listCoordinates } from '../support/testPoints';

function describeLines(lines) {
  return lines.map((line) => `${line.isDotted ? 'dotted' : 'solid'} ${line.coordinates.length}`);
}

it.each([0, 1])('draws no line for %i points', (pointCount) => {
  expect(buildRouteLines(createPoints(pointCount))).toEqual([]);
});

it('draws every point of a short trip as one solid line', () => {
  const points = createPoints(100);
  const coordinates = points.map(({ lat, lon }) => ({ lat, lon }));
  expect(buildRouteLines(points)).toEqual([{ coordinates, isDotted: false }]);
});

it('joins two segments with a dotted connector', () => {
  const points = createPoints(6, (index) => ({ segmentIndex: index < 3 ? 0 : 1 }));
  expect(describeLines(buildRouteLines(points))).toEqual(['solid 3', 'dotted 2', 'solid 3']);
});

it('draws a dotted line through the estimated points of a gap', () => {
  const points = createPoints(9, (index) => {
    const segmentIndex = Math.floor(index / 3);
    return { segmentIndex, accuracyM: segmentIndex === 1 ? 80 : 4 };
  });
  expect(describeLines(buildRouteLines(points))).toEqual(['solid 3', 'dotted 5', 'solid 3']);
});

it.each([1, -1])('splits a line where it crosses longitude 180 in direction %i', (sign) => {
  const from = { lat: 10, lon: sign * 179 };
  const to = { lat: 14, lon: sign * -177 };
  const lines = buildRouteLines(createPoints(2, (index) => [from, to][index]));
  expect(lines.map((line) => line.coordinates)).toEqual([
    [from, { lat: 11, lon: sign * 180 }],
    [{ lat: 11, lon: sign * -180 }, to],
  ]);
});

describe('a trip of 36,000 points', () => {
  const POINT_COUNT = 36_000;

  it.each([
    ['a straight line', () => ({})],
    ['no movement', () => ({ lon: 0 })],
    ['laps', (index) => ({ lat: Math.sin(index / 14) / 1e3, lon: Math.cos(index / 14) / 1e3 })],
    ['a gap after every second point', (index) => ({ segmentIndex: Math.floor(index / 2) })],
    [
      'a zigzag across longitude 180',
      (index) => ({ lat: index / 1e4, lon: index % 2 ? 179.999 : -179.999 }),
    ],
  ])('has at most 2,000 vertices and keeps both ends for %s', (_shape, getOverrides) => {
    const points = createPoints(POINT_COUNT, getOverrides);

    const coordinates = listCoordinates(buildRouteLines(points));

    expect(coordinates.length).toBeLessThanOrEqual(2000);
    expect(coordinates[0].lon).toBeCloseTo(points[0].lon, 9);
    expect(coordinates.at(-1).lon).toBeCloseTo(points.at(-1).lon, 9);
  });

  it('keeps the turning point of an out-and-back route', () => {
    const turnIndex = 17_321;
    const points = createPoints(POINT_COUNT, (index) => ({
      lon: 2 - Math.abs(index - turnIndex) / 1e4,
    }));
    expect(listCoordinates(buildRouteLines(points))).toContainEqual({ lat: 0, lon: 2 });
  });

  it('keeps the corners of a short drive that is followed by hours of position noise', () => {
    const points = createPoints(POINT_COUNT, (index) => ({
      lat:
        (index < 300 ? Math.abs((index % 60) - 30) * 10 : 300 + 2 * Math.sin(index ** 2)) *
        DEGREES_PER_METRE,
      lon: Math.min(index, 300) * 10 * DEGREES_PER_METRE,
    }));
    const corners = points.filter((_, index) => index < 300 && index % 30 === 0);

    expect(listCoordinates(buildRouteLines(points))).toEqual(
      expect.arrayContaining(corners.map(({ lat, lon }) => ({ lat, lon }))),
    );
  });

  it('keeps the ends of a gap on a straight road', () => {
    const points = createPoints(POINT_COUNT, (index) => ({ segmentIndex: index < 9001 ? 0 : 1 }));
    const dottedLines = buildRouteLines(points).filter((line) => line.isDotted);
    expect(listCoordinates(dottedLines).map(({ lon }) => lon)).toEqual([
      points[9000].lon,
      points[9001].lon,
    ]);
  });
});

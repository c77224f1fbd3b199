import { computeDistanceM } from './geodesy';

describe('computeDistanceM', () => {
  it.each([
    ['identical coordinates', { lat: 48, lon: 11 }, { lat: 48, lon: 11 }, 0],
    ['one degree of latitude', { lat: 48, lon: 11 }, { lat: 49, lon: 11 }, 111_195],
    ['0.01 degrees of longitude at 60° N', { lat: 60, lon: 0 }, { lat: 60, lon: 0.01 }, 556],
    ['a step across the antimeridian', { lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }, 222],
    ['a step across the pole', { lat: 89.999, lon: 0 }, { lat: 89.999, lon: 180 }, 222],
    ['antipodal coordinates', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20_015_114],
  ])('measures %s', (_name, from, to, expectedM) => {
    expect(computeDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });
});

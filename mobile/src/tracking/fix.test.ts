import { normalizeFix } from './fix';
import { START_FIX } from './testTraces';

describe('normalizeFix', () => {
  it('keeps a well-formed fix', () => {
    expect(normalizeFix(START_FIX)).toEqual(START_FIX);
  });

  it.each([
    ['t', NaN],
    ['lat', NaN],
    ['lat', 90.1],
    ['lon', -180.1],
    ['accuracyM', -1],
    ['accuracyM', 0],
    ['accuracyM', Infinity],
  ])('rejects a fix whose %s is %d', (field, value) => {
    expect(normalizeFix({ ...START_FIX, [field]: value })).toBeNull();
  });

  it.each([
    ['speedMs', -1, null],
    ['speedMs', 351, null],
    ['speedMs', NaN, null],
    ['headingDeg', -1, null],
    ['headingDeg', 360, 0],
    ['altM', Infinity, null],
    ['accuracyM', null, 30],
  ])('replaces %s of %p with %p', (field, value, expected) => {
    expect(normalizeFix({ ...START_FIX, [field]: value })).toEqual({
      ...START_FIX,
      [field]: expected,
    });
  });
});

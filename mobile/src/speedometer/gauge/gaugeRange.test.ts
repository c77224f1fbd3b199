import { MAX_SPEED_MS } from '../../tracking/thresholds';
import { convertFromSi, getSpeedUnit, SPEED_UNITS } from '../../units/units';
import { GAUGE_RANGES, getLabelValues, INITIAL_RANGE_STATE, updateRange } from './gaugeRange';

/** Plays `[speedKmh, durationS]` phases at 1 Hz and returns the ranges in order of appearance. */
function collectRanges(...phases) {
  const speedsKmh = phases.flatMap(([speedKmh, durationS]) => Array(durationS).fill(speedKmh));
  let state = INITIAL_RANGE_STATE;
  const rangeNames = [state.rangeName];
  speedsKmh.forEach((speedKmh, second) => {
    state = updateRange(state, { speedMs: speedKmh / 3.6, fixMonotonicMs: second * 1000 }, 'kmh');
    if (state.rangeName !== rangeNames.at(-1)) rangeNames.push(state.rangeName);
  });
  return rangeNames;
}

it('chooses the walking range 15 s into a walk', () => {
  expect(collectRanges([5, 15])).toEqual(['road', 'walking']);
});

it('steps up with the first speed beyond the range', () => {
  expect(collectRanges([161, 1], [401, 1])).toEqual(['road', 'rail', 'flight']);
});

it('keeps the road range through a long stop', () => {
  expect(collectRanges([50, 10], [0, 3600], [5, 5])).toEqual(['road']);
});

it('keeps the road range in stop-and-go traffic', () => {
  expect(collectRanges([50, 10], [6, 170], [20, 2], [6, 170])).toEqual(['road']);
});

it('changes once for a speed that hovers around the end of a range', () => {
  expect(collectRanges([161, 1], [155, 600], [161, 1], [155, 600])).toEqual(['road', 'rail']);
});

it('steps down after three minutes to the range of their highest speed', () => {
  expect(collectRanges([900, 1], [80, 170], [5, 10])).toEqual(['road', 'flight', 'road']);
});

it('does not count a gap between fixes as slow movement', () => {
  const state = updateRange(INITIAL_RANGE_STATE, { speedMs: 20, fixMonotonicMs: 0 }, 'kmh');

  const { rangeName } = updateRange(state, { speedMs: 1, fixMonotonicMs: 600_000 }, 'kmh');

  expect(rangeName).toBe('road');
});

describe.each(SPEED_UNITS)('in %s', (unit) => {
  it('has a range for the highest valid speed', () => {
    const maxSpeed = convertFromSi(MAX_SPEED_MS, getSpeedUnit({ unit }));

    expect(GAUGE_RANGES[unit].flight.max).toBeGreaterThan(maxSpeed);
  });

  it('ends every range on a label', () => {
    for (const range of Object.values(GAUGE_RANGES[unit])) {
      expect(getLabelValues(range).at(-1)).toBe(range.max);
    }
  });
});

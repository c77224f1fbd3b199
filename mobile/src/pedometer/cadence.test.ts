import * as fc from 'fast-check';
import { INITIAL_CADENCE, updateCadence } from './cadence';

/** Each report is `[intervalS, addedStepCount]`. */
function trackReports(reports) {
  let cadence = INITIAL_CADENCE;
  let elapsedMs = 0;
  let stepCount = 0;
  for (const [intervalS, addedStepCount] of reports) {
    elapsedMs += intervalS * 1000;
    stepCount += addedStepCount;
    cadence = updateCadence(cadence, { elapsedMs, stepCount });
  }
  return cadence;
}

function createReports(durationS, stepsPerS) {
  return Array(durationS).fill([1, stepsPerS]);
}

it('finds a run of 10 s within a walk', () => {
  const reports = [...createReports(60, 2), ...createReports(10, 3), ...createReports(60, 2)];
  expect(trackReports(reports).peakStepsPerS).toBe(3);
});

it('averages a shorter burst over 10 s', () => {
  const reports = [...createReports(60, 2), ...createReports(2, 4), ...createReports(60, 2)];
  expect(trackReports(reports).peakStepsPerS).toBe(2.4);
});

it('measures a constant rate exactly, however its steps are batched', () => {
  const intervalsS = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 10 });
  const property = fc.property(intervalsS, (intervals) => {
    const reports = intervals.map((intervalS) => [intervalS, intervalS * 2]);
    expect(trackReports(reports).peakStepsPerS).toBe(2);
  });
  fc.assert(property, { seed: 1 });
});

it('does not start a window at an outdated report that a batch follows', () => {
  const reports = [...createReports(20, 2), [14.9, 1], [0.1, 29], ...createReports(20, 2)];
  expect(trackReports(reports).peakStepsPerS).toBe(2);
});

it('ignores a batch that is too large for the time of the whole walk', () => {
  const reports = [...createReports(20, 2), [1, 1000], ...createReports(20, 2)];
  expect(trackReports(reports).peakStepsPerS).toBe(2);
});

it('retains only the samples of one window', () => {
  expect(trackReports(createReports(3600, 2)).samples).toHaveLength(11);
});

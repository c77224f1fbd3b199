import { computeHeadingDeg } from './heading';
import { filterReading } from './readingFilter';

/** The reading of a flat phone at the magnetic equator. */
function createFlatReading(headingDeg, strengthUt = 35) {
  const angleRad = (headingDeg * Math.PI) / 180;
  const fieldUt = { x: -strengthUt * Math.sin(angleRad), y: strengthUt * Math.cos(angleRad), z: 0 };
  return { fieldUt, upG: { x: 0, y: 0, z: 1 } };
}

/** Returns the filter's output after each of `readings`. */
function filterReadings(readings, intervalMs = 100) {
  let output = null;
  return readings.map((reading, index) => {
    output = filterReading(output, reading, index * intervalMs);
    return output;
  });
}

function getFinalHeadingDeg(readings, intervalMs) {
  return computeHeadingDeg(filterReadings(readings, intervalMs).at(-1), 'portraitUp');
}

function listPlausibility(strengthsUt) {
  const readings = strengthsUt.map((strengthUt) => createFlatReading(0, strengthUt));
  return filterReadings(readings, 5000).map((output) => output.isFieldPlausible);
}

it('follows a turn equally fast at 5 and 20 readings a second', () => {
  const createTurn = (count) => [createFlatReading(0), ...Array(count).fill(createFlatReading(60))];
  expect(getFinalHeadingDeg(createTurn(2), 200)).toBeCloseTo(getFinalHeadingDeg(createTurn(8), 50));
});

it('is within 2° one second after a quarter turn', () => {
  const readings = [createFlatReading(0), createFlatReading(90)];
  expect(getFinalHeadingDeg(readings, 1000)).toBeGreaterThan(88);
});

it('reduces a jitter of 5° to each side of north to about 1°', () => {
  const readings = Array.from({ length: 40 }, (_, index) => createFlatReading(index % 2 ? 5 : 355));
  expect(getFinalHeadingDeg(readings)).toBeCloseTo(1, 1);
});

it('drops the heading with the first zero field', () => {
  expect(getFinalHeadingDeg([createFlatReading(47), createFlatReading(47, 0)])).toBeNull();
});

it('accepts the first field after a zero field', () => {
  const outputs = filterReadings([createFlatReading(47, 0), createFlatReading(47)]);
  expect(outputs.map((output) => output.isFieldPlausible)).toEqual([false, true]);
});

it.each([
  [10, false],
  [22, true],
  [67, true],
  [120, false],
])('rates the plausibility of %d µT as %s', (strengthUt, expected) => {
  expect(listPlausibility([strengthUt])).toEqual([expected]);
});

it('keeps a field implausible while it varies around the upper bound', () => {
  expect(listPlausibility([69, 71, 69, 71, 67])).toEqual([true, false, false, false, true]);
});

it('keeps the field plausible during a half turn', () => {
  const outputs = filterReadings([createFlatReading(0), ...Array(9).fill(createFlatReading(180))]);
  expect(outputs.every((output) => output.isFieldPlausible)).toBe(true);
});

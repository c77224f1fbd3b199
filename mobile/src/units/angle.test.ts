import { unwrapAngle } from './angle';

it.each([
  [359, 1, 361],
  [1, 359, -1],
  [10, 170, 170],
  [725, 350, 710],
  [-350, 20, -340],
])('unwraps a turn from %d° to %d° as %d°', (previousDeg, headingDeg, expectedDeg) => {
  expect(unwrapAngle(headingDeg, previousDeg)).toBe(expectedDeg);
});

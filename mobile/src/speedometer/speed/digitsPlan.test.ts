import { getDigitCount, getLeadingZeros, planDigits } from './digitsPlan';

it.each([
  [2, 0, 2],
  [2, 99, 2],
  [2, 100, 3],
  [3, 99, 3],
  [3, 75, 3],
  [3, 74, 2],
  [2, 1260, 4],
  [4, 0, 2],
])('changes %i digit positions at a speed of %i to %i', (previousCount, speed, expectedCount) => {
  expect(getDigitCount(previousCount, speed)).toBe(expectedCount);
});

it.each([
  ['7', 2, '0'],
  ['108', 3, ''],
  ['990', 4, '0,'],
  ['1,260', 4, ''],
])('pads %s to %i digits with "%s"', (integer, digitCount, expectedZeros) => {
  expect(getLeadingZeros(integer, digitCount)).toBe(expectedZeros);
});

it.each([
  [{ width: 370, height: 500 }, false],
  [{ width: 650, height: 200 }, true],
])('places the unit where it leaves the digits larger in %j', (size, expectedIsUnitBeside) => {
  const plan = planDigits({ integer: '87', fraction: '.42', unit: 'km/h' }, size);

  expect(plan.isUnitBeside).toBe(expectedIsUnitBeside);
});

import { getSignalQuality } from './signal';
import { START_FIX } from './testTraces';

describe('getSignalQuality', () => {
  it('is none without a fix', () => {
    expect(getSignalQuality(null)).toBe('none');
  });

  it.each([
    [15, 'good'],
    [15.1, 'weak'],
    [2000, 'weak'],
    [null, 'weak'],
  ])('rates an accuracy of %p as %s', (accuracyM, expected) => {
    expect(getSignalQuality({ ...START_FIX, accuracyM })).toBe(expected);
  });
});

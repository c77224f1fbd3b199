import { createNumberSchema, parseDecimal, parseGroupedDecimal } from './numberInput';

describe('parseDecimal', () => {
  it.each(['0.75', '0,75', ' 0,75 ', '.75', '+0.750'])('reads "%s" as 0.75', (text) => {
    expect(parseDecimal(text)).toBe(0.75);
  });

  it.each(['', '.', 'abc', '1e3', '0x10', 'Infinity', '1.2.3', '5 0'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseGroupedDecimal', () => {
  it.each([
    ['48213', 48_213],
    ['48,213', 48_213],
    ['48.213', 48_213],
    ['48 213', 48_213],
    ['48\u202f213', 48_213],
    ["48'213", 48_213],
    ['048,213', 48_213],
    ['48,213.5', 48_213.5],
    ['48.213,5', 48_213.5],
    ['48213,5', 48_213.5],
    ['1.048.213', 1_048_213],
    ['0,750', 0.75],
    ['48,21', 48.21],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseGroupedDecimal(text)).toBe(expected);
  });

  it.each(['48,213,5', '4,82,1', '48 21'])('refuses "%s"', (text) => {
    expect(parseGroupedDecimal(text)).toBeNull();
  });
});

describe('createNumberSchema', () => {
  const schema = createNumberSchema({ min: 0, max: 1260, unitSymbol: 'km/h' });

  it.each(['1260', '1260 km/h', ' 1260KM/H '])('reads "%s" as its upper bound', (text) => {
    expect(schema.parse(text)).toBe(1260);
  });

  it.each([
    ['  ', 'Enter a number.'],
    ['60 mph', 'Use digits, with one point or comma before any decimals.'],
    ['1261', 'Enter a value from 0 to 1,260 km/h.'],
  ])('explains what is wrong with "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

import * as fc from 'fast-check';
import { SPEED_UNITS } from '../units/units';
import { createLimitFormSchema, createSpeedFieldSchema, formatSpeedField } from './limitSchemas';

const KMH = { unit: 'kmh' };

function parseForm(fields) {
  const schema = createLimitFormSchema({ label: '', minMs: null, maxMs: null }, KMH);
  return schema.safeParse({ label: '', minMs: '', maxMs: '', ...fields });
}

function listErrors({ error }) {
  return error.issues.map(({ path, message }) => [...path, message]);
}

describe('a speed field', () => {
  it.each([
    ['36', 10],
    [' 4,5 ', 1.25],
    ['0', 0],
    ['1260', 350],
    ['  ', null],
  ])('reads %p km/h as %p m/s', (text, expected) => {
    expect(createSpeedFieldSchema(null, KMH).parse(text)).toBe(expected);
  });

  it.each([
    ['-1', 'kmh', 'Enter a value from 0 to 1,260 km/h.'],
    ['1261', 'kmh', 'Enter a value from 0 to 1,260 km/h.'],
    ['783', 'mph', 'Enter a value from 0 to 782.93 mph.'],
    ['1,000', 'kmh', 'Use at most two decimal places and no thousands separator.'],
    ['fast', 'kmh', 'Use digits, with one point or comma before any decimals.'],
  ])('refuses %p in %s', (text, unit, expectedMessage) => {
    const result = createSpeedFieldSchema(null, { unit }).safeParse(text);
    expect(listErrors(result)).toEqual([[expectedMessage]]);
  });

  it('gives at most 350 m/s for the rounded upper bound', () => {
    expect(createSpeedFieldSchema(null, { unit: 'mph' }).parse('782.93')).toBe(350);
  });

  it('reads back as it was typed, in every unit', () => {
    const property = fc.property(
      fc.constantFrom(...SPEED_UNITS),
      fc.nat(35_000),
      (unit, hundredths) => {
        const text = String(hundredths / 100);
        const speedMs = createSpeedFieldSchema(null, { unit }).parse(text);
        expect(formatSpeedField(speedMs, { unit })).toBe(text);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it.each(SPEED_UNITS)('keeps the stored speed when its text in %s is unchanged', (unit) => {
    const storedMs = 60 / 3.6;
    const text = formatSpeedField(storedMs, { unit });
    expect(createSpeedFieldSchema(storedMs, { unit }).parse(text)).toBe(storedMs);
  });
});

describe('the limit form', () => {
  it('accepts a minimum alone', () => {
    expect(parseForm({ minMs: '36' }).data).toEqual({ label: '', minMs: 10, maxMs: null });
  });

  it('needs at least one speed', () => {
    expect(listErrors(parseForm({ label: 'Town' }))).toEqual([
      ['maxMs', 'Enter a maximum, a minimum or both.'],
    ]);
  });

  it('refuses a minimum equal to the maximum', () => {
    expect(listErrors(parseForm({ minMs: '60', maxMs: '60' }))).toEqual([
      ['minMs', 'The minimum must be below the maximum.'],
    ]);
  });

  it('does not compare the minimum with an invalid maximum', () => {
    expect(listErrors(parseForm({ minMs: '60', maxMs: '-5' }))).toEqual([
      ['maxMs', 'Enter a value from 0 to 1,260 km/h.'],
    ]);
  });

  it('replaces control characters in the label', () => {
    expect(parseForm({ maxMs: '50', label: ' Ring\n\u0000road ' }).data.label).toBe('Ring road');
  });

  it('refuses a label of 31 characters', () => {
    expect(listErrors(parseForm({ maxMs: '50', label: 'x'.repeat(31) }))).toEqual([
      ['label', 'Use at most 30 characters.'],
    ]);
  });
});

import { z } from 'zod';

/** Returns null when `text` is not a number. */
type NumberParser = (text: string) => number | null;

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits with one separator, then an optional fraction with another one. */
const GROUPED_PATTERN = /^((?!0\D)\d{1,3}([.,'’\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

/** Reads a number with a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Also reads thousands separators: `48,213`, `48.213` and `48 213` are all 48213. */
export function parseGroupedDecimal(text: string): number | null {
  const [, groupedDigits, , fraction = ''] = GROUPED_PATTERN.exec(text.trim()) ?? [];
  return parseDecimal(groupedDigits ? groupedDigits.replace(/\D/g, '') + fraction : text);
}

function removeUnitSuffix(text: string, unitSymbol: string): string {
  const hasSuffix = text.toLowerCase().endsWith(unitSymbol.toLowerCase());
  return hasSuffix ? text.slice(0, text.length - unitSymbol.length) : text;
}

interface NumberFieldRules {
  min: number;
  max: number;
  unitSymbol: string;
  parseNumber?: NumberParser;
}

/** Returns the schema of a required number field: text in, number out, errors in the user's words. */
export function createNumberSchema({
  min,
  max,
  unitSymbol,
  parseNumber = parseDecimal,
}: NumberFieldRules): z.ZodType<number, string> {
  const rangeText = [min, max].map((bound) => bound.toLocaleString('en-GB')).join(' to ');
  const rangeMessage = `Enter a value from ${rangeText} ${unitSymbol}.`;
  return z
    .string()
    .trim()
    .min(1, 'Enter a number.')
    .transform((text) => parseNumber(removeUnitSuffix(text, unitSymbol)))
    .pipe(
      z
        .number('Use digits, with one point or comma before any decimals.')
        .min(min, rangeMessage)
        .max(max, rangeMessage),
    );
}

import { z } from 'zod';
import { MAX_SPEED_MS } from '../tracking/thresholds';
import { createNumberSchema } from '../units/numberInput';
import { createSingleLineSchema } from '../units/textInput';
import { convertToSi, getSpeedUnit } from '../units/units';
import { formatLimitValue, roundLimitValue, type SpeedPreferences } from './limitFormat';
import type { SpeedLimit } from './speedLimit';

/** The backup server refuses a longer label. */
const MAX_LABEL_LENGTH = 30;

/** Also matches `1,000`, which is a thousand in some locales and one in others. */
const EXCESS_DECIMALS_PATTERN = /[.,]\d{3}/;

export type LimitFields = Pick<SpeedLimit, 'label' | 'minMs' | 'maxMs'>;

/** Returns the text of a speed field that holds `speedMs`. */
export function formatSpeedField(speedMs: number | null, preferences: SpeedPreferences): string {
  return speedMs === null ? '' : formatLimitValue(speedMs, preferences);
}

/**
 * Reads an optional speed in the user's unit and gives metres per second, or null for empty text.
 * Unchanged text gives `storedMs` itself, because the field may show it rounded.
 */
export function createSpeedFieldSchema(
  storedMs: number | null,
  preferences: SpeedPreferences,
): z.ZodType<number | null, string> {
  const unit = getSpeedUnit(preferences);
  const max = roundLimitValue(MAX_SPEED_MS, preferences);
  const storedValue = storedMs === null ? null : roundLimitValue(storedMs, preferences);
  const speedSchema = createNumberSchema({ min: 0, max, unitSymbol: unit.symbol }).transform(
    (value) =>
      value === storedValue ? storedMs : Math.min(convertToSi(value, unit), MAX_SPEED_MS),
  );
  return z
    .string()
    .trim()
    .refine(
      (text) => !EXCESS_DECIMALS_PATTERN.test(text),
      'Use at most two decimal places and no thousands separator.',
    )
    .transform((text) => text || null)
    .pipe(speedSchema.nullable());
}

export function createLimitFormSchema(
  stored: LimitFields,
  preferences: SpeedPreferences,
): z.ZodType<LimitFields, Record<keyof LimitFields, string>> {
  return z
    .object({
      maxMs: createSpeedFieldSchema(stored.maxMs, preferences),
      minMs: createSpeedFieldSchema(stored.minMs, preferences),
      label: createSingleLineSchema(MAX_LABEL_LENGTH),
    })
    .refine(({ minMs, maxMs }) => minMs !== null || maxMs !== null, {
      path: ['maxMs'],
      error: 'Enter a maximum, a minimum or both.',
    })
    .refine(({ minMs, maxMs }) => minMs === null || maxMs === null || minMs < maxMs, {
      path: ['minMs'],
      error: 'The minimum must be below the maximum.',
      when: ({ issues }) => issues.length === 0,
    });
}

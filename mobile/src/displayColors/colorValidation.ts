import { z } from 'zod';
import { computeContrast, computeDifference, formatHex, MIN_TEXT_CONTRAST } from './colorMath';
import type { ColorPair } from './colorPresets';
import { ALERT_BACKGROUND_COLOR } from './palette';

/** Excludes the backgrounds that read as red at a glance, from maroon to orange-red. */
const MIN_ALERT_DIFFERENCE = 0.22;

/** Reads a hex code of three or six digits, in any case, with or without `#` and spaces. */
export const colorCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^#?([0-9A-F]{3}){1,2}$/i, 'Enter a colour code such as #1A2B3C.')
  .transform((code) => formatHex(code.replace(/^#?/, '#')));

/** Returns why the display cannot use the pair, in the user's words, or null if it can. */
export function findColorPairError({ textColor, bgColor }: ColorPair): string | null {
  if (computeDifference(bgColor, ALERT_BACKGROUND_COLOR) < MIN_ALERT_DIFFERENCE) {
    return 'This background is too close to the red of a speed alert. Choose another.';
  }
  if (computeContrast(textColor, bgColor) < MIN_TEXT_CONTRAST) {
    return 'These colours are hard to read together. Make one lighter or the other darker.';
  }
  return null;
}

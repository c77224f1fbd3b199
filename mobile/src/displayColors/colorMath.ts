import { colord, extend, type HslColor } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, labPlugin, mixPlugin]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** WCAG level AA for text of normal size. */
export const MIN_TEXT_CONTRAST = 4.5;

const MIX_STEP_COUNT = 20;

/** Returns `color` as upper-case `#RRGGBB`, the form in which colours are stored and compared. */
export function formatHex(color: string | HslColor): string {
  return colord(color).toHex().toUpperCase();
}

/** The WCAG contrast ratio, from 1 to 21. */
export function computeContrast(a: string, b: string): number {
  return colord(a).contrast(b);
}

/** The perceived difference (CIEDE2000), from 0 to 1. */
export function computeDifference(a: string, b: string): number {
  return colord(a).delta(b);
}

export function isLighter(color: string, reference: string): boolean {
  return computeContrast(color, BLACK) > computeContrast(reference, BLACK);
}

export function mixColors(from: string, to: string, ratio: number): string {
  return colord(from).mix(to, ratio).toHex().toUpperCase();
}

interface ContrastRequirement {
  against: string[];
  /** The colour to mix in. It is the result if no mixture has enough contrast. */
  towards: string;
  minContrast?: number;
}

/** Changes `color` as little as the required contrast allows. */
export function ensureContrast(
  color: string,
  { against, towards, minContrast = MIN_TEXT_CONTRAST }: ContrastRequirement,
): string {
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const mixture = mixColors(color, towards, step / MIX_STEP_COUNT);
    if (against.every((other) => computeContrast(mixture, other) >= minContrast)) return mixture;
  }
  return towards;
}

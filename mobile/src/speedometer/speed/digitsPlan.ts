import { formatNumber } from '../../units/numberFormat';
import type { Size } from '../../units/size';
import { estimateWidthEm, LINE_HEIGHT_EM } from '../textMetrics';

export const MIN_DIGIT_COUNT = 2;
/** A digit position is released below this share of the speed that needed it: 75 for 100. */
const RELEASE_RATIO = 0.75;

/** Phones clip glyphs to their line. This is the least that holds figures and a comma on both. */
export const DIGITS_LINE_HEIGHT_EM = 1.02;
/** The part of that line under the figures, which only a comma reaches. */
const DIGITS_DESCENT_EM = 0.08;
const FRACTION_SIZE_RATIO = 0.32;
const UNIT_FONT_SIZE = { min: 13, max: 30, heightRatio: 0.12, widthRatio: 0.085 };

/**
 * Returns how many integer digits to leave room for. It rises at once and falls with hysteresis,
 * so that a speed around 100 does not resize the digits.
 */
export function getDigitCount(previousCount: number, integerValue: number): number {
  const requiredCount = String(integerValue).length;
  const retainedCount = String(Math.floor(integerValue / RELEASE_RATIO)).length;
  return Math.max(MIN_DIGIT_COUNT, requiredCount, Math.min(previousCount, retainedCount));
}

/** Returns the characters that extend `integer` to `digitCount` digits. Example: `0,0` for 87 and 4. */
export function getLeadingZeros(integer: string, digitCount: number): string {
  const zeros = formatNumber(10 ** digitCount - 1).replaceAll('9', '0');
  return zeros.slice(0, -integer.length);
}

interface DigitsContent {
  /** With its leading zeros. */
  integer: string;
  /** With its decimal point, or empty. */
  fraction: string;
  unit: string;
}

interface DigitsPlan {
  integerFontSize: number;
  fractionFontSize: number;
  unitFontSize: number;
  isUnitBeside: boolean;
  /** The empty height under the digits, which the next row may use. */
  unusedDescent: number;
}

/** Returns the largest digits that fit `size`, with the unit below or beside them. */
export function planDigits({ integer, fraction, unit }: DigitsContent, size: Size): DigitsPlan {
  const widthEm = estimateWidthEm(integer) + estimateWidthEm(fraction) * FRACTION_SIZE_RATIO;
  const unusedDescentEm = integer.includes(',') ? 0 : DIGITS_DESCENT_EM;
  const { min, max, heightRatio, widthRatio } = UNIT_FONT_SIZE;
  const unitFontSize = Math.max(
    min,
    Math.min(max, size.height * heightRatio, size.width * widthRatio),
  );

  function fitFontSize(width: number, height: number): number {
    return Math.floor(
      Math.min(width / widthEm, height / (DIGITS_LINE_HEIGHT_EM - unusedDescentEm)),
    );
  }

  const unitWidth = estimateWidthEm(` ${unit}`) * unitFontSize;
  const besideFontSize = fitFontSize(size.width - unitWidth, size.height);
  const belowFontSize = fitFontSize(size.width, size.height - unitFontSize * LINE_HEIGHT_EM);
  const integerFontSize = Math.max(besideFontSize, belowFontSize);
  return {
    integerFontSize,
    fractionFontSize: integerFontSize * FRACTION_SIZE_RATIO,
    unitFontSize,
    isUnitBeside: besideFontSize > belowFontSize,
    unusedDescent: integerFontSize * unusedDescentEm,
  };
}

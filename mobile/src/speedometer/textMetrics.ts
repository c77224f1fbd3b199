export const LINE_HEIGHT_EM = 1.25;

/**
 * Bold advance widths in em. Roboto's figures are 0.57 em wide and San Francisco's are wider, so
 * these values leave a margin for both.
 */
const FIGURE_WIDTH_EM = 0.66;
const NARROW_WIDTH_EM = 0.32;
const WIDE_WIDTH_EM = 0.98;

const NARROW_CHARACTERS = ' .,:·/fijlrt';
const WIDE_CHARACTERS = 'mwMW';

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return NARROW_WIDTH_EM;
  return WIDE_CHARACTERS.includes(character) ? WIDE_WIDTH_EM : FIGURE_WIDTH_EM;
}

/**
 * Estimates the width of `text` at a font size of 1. Measuring instead would need a second render
 * for each change.
 */
export function estimateWidthEm(text: string): number {
  return [...text].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

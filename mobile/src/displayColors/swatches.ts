import { BLACK, computeDifference, formatHex, WHITE } from './colorMath';

/** One colour of the picker: a shade of a hue. */
interface Swatch {
  hueName: string;
  shadeName: string;
  color: string;
}

const HUE_DEGREES = {
  Red: 0,
  Orange: 28,
  Yellow: 52,
  Lime: 80,
  Green: 130,
  Teal: 168,
  Cyan: 192,
  Blue: 215,
  Indigo: 245,
  Purple: 278,
  Pink: 320,
};

/** Each shade's HSL lightness, and its grey. The greys span the whole range from white to black. */
const SHADES = [
  { shadeName: 'Lightest', lightness: 93, grey: WHITE },
  { shadeName: 'Light', lightness: 76, grey: '#D4D4D4' },
  { shadeName: 'Medium', lightness: 54, grey: '#999999' },
  { shadeName: 'Dark', lightness: 34, grey: '#555555' },
  { shadeName: 'Darker', lightness: 19, grey: '#262626' },
  { shadeName: 'Darkest', lightness: 9, grey: BLACK },
];

export const SWATCHES: Swatch[] = SHADES.flatMap(({ shadeName, lightness, grey }) => [
  { hueName: 'Grey', shadeName, color: grey },
  ...Object.entries(HUE_DEGREES).map(([hueName, hue]) => ({
    hueName,
    shadeName,
    color: formatHex({ h: hue, s: 90, l: lightness }),
  })),
]);

/** One swatch of each hue, in the shade that shows the hue best. */
export const HUE_SWATCHES = SWATCHES.filter((swatch) => swatch.shadeName === 'Medium');

export function findNearestSwatch(color: string): Swatch {
  return SWATCHES.reduce((nearest, swatch) =>
    computeDifference(swatch.color, color) < computeDifference(nearest.color, color)
      ? swatch
      : nearest,
  );
}

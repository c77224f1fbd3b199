import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

extend([a11yPlugin]);

const BACKGROUNDS = ['page', 'header', 'surface', 'track'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'danger'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ...['info', 'warning', 'danger'].flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['accent', `${tone}Tint`],
  ]),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_mode, colors) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, background) => {
    expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['page', 'surface'])('an outline on %s has a contrast of 3', (background) => {
    expect(colord(colors.outline).contrast(colors[background])).toBeGreaterThanOrEqual(3);
  });
});

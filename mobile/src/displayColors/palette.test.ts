import * as fc from 'fast-check';
import { BLACK, computeContrast } from './colorMath';
import { COLOR_PRESETS } from './colorPresets';
import { findColorPairError } from './colorValidation';
import { ALERT_COLORS, createDisplayColors, createHudColors } from './palette';

const TEXT_ROLES = ['text', 'secondaryText', 'accent', 'info', 'warning', 'danger'];
const TEXT_ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) =>
    ['page', 'surface', 'track'].map((background) => [role, background]),
  ),
  ...['info', 'warning', 'danger'].map((role) => [role, `${role}Tint`]),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

const hexColor = fc
  .noBias(fc.nat(0xffffff))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const acceptedPair = fc
  .record({ textColor: hexColor, bgColor: hexColor })
  .filter((pair) => findColorPairError(pair) === null);
const PROPERTY_OPTIONS = { seed: 1, examples: COLOR_PRESETS.map((preset) => [preset]) };

function listUnreadableRoles(colors) {
  return TEXT_ROLE_PAIRS.filter(
    ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
  );
}

it('keeps every text colour at 4.5:1 for any accepted pair', () => {
  const property = fc.property(acceptedPair, ({ textColor, bgColor }) => {
    expect(listUnreadableRoles(createDisplayColors(textColor, bgColor))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps outlines at 3:1 for any accepted pair', () => {
  const property = fc.property(acceptedPair, ({ textColor, bgColor }) => {
    const { outline, page } = createDisplayColors(textColor, bgColor);
    expect(computeContrast(outline, page)).toBeGreaterThanOrEqual(3);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps every text colour of an alert at 4.5:1', () => {
  expect(listUnreadableRoles(ALERT_COLORS)).toEqual([]);
});

it('gives the HUD bright text on black for any accepted pair', () => {
  const property = fc.property(acceptedPair, ({ textColor, bgColor }) => {
    const { text, page } = createHudColors(textColor, bgColor);
    expect(page).toBe(BLACK);
    expect(computeContrast(text, page)).toBeGreaterThanOrEqual(10);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives the HUD the background colour of a dark-on-light pair', () => {
  expect(createHudColors('#000000', '#E4FF3D').text).toBe('#E4FF3D');
});

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../theme/colors';
import { BLACK, ensureContrast, isLighter, mixColors, WHITE } from './colorMath';

export const ALERT_BACKGROUND_COLOR = '#B91C1C';

/** WCAG level AA for the boundary of a control. */
const MIN_OUTLINE_CONTRAST = 3;

/** A windscreen reflects only a small part of the light. */
const MIN_HUD_CONTRAST = 10;

/** The share of the text colour in each colour that is mixed from the background. */
const TEXT_RATIOS = { track: 0.14, divider: 0.2, outline: 0.4, secondaryText: 0.7 };

/** Derives a full palette. If the given pair is readable, so is every text colour in the result. */
export function createDisplayColors(textColor: string, bgColor: string): Colors {
  const isDark = isLighter(textColor, bgColor);
  const theme = isDark ? DARK_COLORS : LIGHT_COLORS;
  const mixText = (ratio: number): string => mixColors(bgColor, textColor, ratio);
  const track = ensureContrast(mixText(TEXT_RATIOS.track), {
    against: [textColor],
    towards: bgColor,
  });
  const textRequirement = { against: [bgColor, track], towards: textColor };
  const statusRequirement = { ...textRequirement, towards: isDark ? WHITE : BLACK };
  const outlineRequirement = { ...textRequirement, minContrast: MIN_OUTLINE_CONTRAST };

  return {
    ...theme,
    page: bgColor,
    header: bgColor,
    surface: track,
    track,
    text: textColor,
    secondaryText: ensureContrast(mixText(TEXT_RATIOS.secondaryText), textRequirement),
    outline: ensureContrast(mixText(TEXT_RATIOS.outline), outlineRequirement),
    divider: mixText(TEXT_RATIOS.divider),
    accent: textColor,
    onAccent: bgColor,
    info: ensureContrast(theme.info, statusRequirement),
    warning: ensureContrast(theme.warning, statusRequirement),
    danger: ensureContrast(theme.danger, statusRequirement),
  };
}

/** Draws the lighter of the two colours on black, because only lit pixels are reflected. */
export function createHudColors(textColor: string, bgColor: string): Colors {
  const hudTextColor = ensureContrast(isLighter(textColor, bgColor) ? textColor : bgColor, {
    against: [BLACK],
    towards: WHITE,
    minContrast: MIN_HUD_CONTRAST,
  });
  return createDisplayColors(hudTextColor, BLACK);
}

export const ALERT_COLORS = createDisplayColors(WHITE, ALERT_BACKGROUND_COLOR);

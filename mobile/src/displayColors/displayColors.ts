import { useMemo } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useVisibleStore } from '../runtime/useVisibleStore';
import { useSettings } from '../settings/useSettings';
import type { Colors } from '../theme/colors';
import { COLOR_PRESETS, type ColorPair } from './colorPresets';
import { findColorPairError } from './colorValidation';
import { ALERT_COLORS, createDisplayColors, createHudColors } from './palette';

export { ALERT_BACKGROUND_COLOR, createDisplayColors } from './palette';

function createUserColors(storedPair: ColorPair, isHud: boolean): Colors {
  // Settings restored from a backup have not passed the form's validation.
  const { textColor, bgColor } = findColorPairError(storedPair) ? COLOR_PRESETS[0] : storedPair;
  return isHud ? createHudColors(textColor, bgColor) : createDisplayColors(textColor, bgColor);
}

/** The speed display's palette: the user's colours, or white on red during an alert. */
export function useDisplayColors({ isHud }: { isHud: boolean }): Colors {
  const { textColor, bgColor } = useSettings();
  const hasAlert = useVisibleStore(useRuntime().alerts.store, ({ alert }) => alert !== null);
  const userColors = useMemo(
    () => createUserColors({ textColor, bgColor }, isHud),
    [textColor, bgColor, isHud],
  );
  return hasAlert ? ALERT_COLORS : userColors;
}

import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** Replaces the system's light or dark colours for a subtree, such as the speed display. */
export const ColorOverrideContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return use(ColorOverrideContext) ?? systemColors;
}

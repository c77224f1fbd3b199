import type { TextStyle, ViewStyle } from 'react-native';
import type { Colors } from './colors';
import { useColors } from './useColors';

/** Returns a hook for styles that depend on the colours. They are built once for each palette. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? buildStyles(colors);
    stylesByColors.set(colors, styles);
    return styles;
  };
}

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { useColors } from '../theme/useColors';
import { LINE_HEIGHT_EM } from './textMetrics';

/** The display's small text follows the system's font scale up to this, to leave the speed its room. */
export const MAX_DISPLAY_FONT_SCALE = 1.3;

interface DisplayTextProps extends TextProps {
  fontSize: number;
  color?: keyof Colors;
}

/** Bold text at a size computed from its space, which the system's font scale must not change. */
export function DisplayText({
  fontSize,
  color = 'text',
  style,
  ...textProps
}: DisplayTextProps): ReactElement {
  const fontStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, color: useColors()[color] };
  return <Text allowFontScaling={false} style={[styles.text, fontStyle, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { fontWeight: '700', fontVariant: ['tabular-nums'], includeFontPadding: false },
});

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const MAX_FONT_SCALE = 2;
/** A larger number would break across lines on a narrow phone. */
const MAX_FONT_SIZE = 56;

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Colors;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

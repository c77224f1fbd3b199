import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';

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
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

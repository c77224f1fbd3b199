import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

const LABEL_COLORS = {
  filled: 'onAccent',
  outlined: 'accent',
  plain: 'accent',
  destructive: 'onDanger',
} satisfies Record<string, keyof Colors>;

interface ButtonProps extends Pick<ViewProps, 'style'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  /** For buttons that are pressed while moving. */
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[isDisabled ? 'disabled' : variant],
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <ThemedText variant={isLarge ? 'section' : 'subheading'} color={color} style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: SIZE.tripButton },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: {},
  destructive: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.track },
  label: { flexShrink: 1, textAlign: 'center' },
}));

import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MAX_DISPLAY_FONT_SCALE } from '../DisplayText';

interface DisplayButtonProps extends Omit<ComponentProps<typeof TouchTarget>, 'style'> {
  label: string;
  icon: IconName;
  isFilled?: boolean;
  /** Puts the icon above the label. */
  isStacked: boolean;
}

/** A button for use while moving, which fills its share of a bar. */
export function DisplayButton({
  label,
  icon,
  isFilled = false,
  isStacked,
  ...targetProps
}: DisplayButtonProps): ReactElement {
  const styles = useStyles();
  const color = isFilled ? 'onAccent' : 'accent';
  return (
    <TouchTarget
      aria-label={label}
      style={[styles.button, isFilled ? styles.filled : styles.outlined, !isStacked && styles.row]}
      {...targetProps}
    >
      <Icon name={icon} size={22} color={color} />
      <ThemedText
        variant={isStacked ? 'subheading' : 'section'}
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flex: 1, rowGap: SPACING.xs, columnGap: SPACING.sm, borderRadius: RADIUS.control },
  row: { flexDirection: 'row' },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { textAlign: 'center' },
}));

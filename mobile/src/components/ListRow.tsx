import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ThemedSwitch } from './ThemedSwitch';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface RowText {
  label: string;
  caption?: string;
  icon?: IconName;
}

/** A row above a hairline. `children` are its trailing value or controls. */
export function ListRow({
  label,
  caption,
  icon,
  children,
}: PropsWithChildren<RowText>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={20} color="secondaryText" />}
      <View style={styles.text}>
        <ThemedText variant="subheading">{label}</ThemedText>
        {caption !== undefined && (
          <ThemedText variant="detail" color="secondaryText">
            {caption}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends RowText {
  value?: string;
  onPress(): void;
}

/** A row that opens a screen or a dialog. */
export function LinkRow({ value, onPress, ...text }: LinkRowProps): ReactElement {
  const styles = useStyles();
  const spokenText = [text.label, text.caption, value].filter(Boolean).join(', ');
  return (
    <TouchTarget aria-label={spokenText} onPress={() => onPress()}>
      <ListRow {...text}>
        {value !== undefined && (
          <ThemedText variant="detail" color="secondaryText" style={styles.value}>
            {value}
          </ThemedText>
        )}
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </ListRow>
    </TouchTarget>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...text }: SwitchRowProps): ReactElement {
  return (
    <ListRow {...text}>
      <ThemedSwitch label={text.label} isOn={isOn} onChange={onChange} />
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
}));

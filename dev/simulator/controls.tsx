import { ListRow, SwitchRow } from '@waymeter/mobile/src/components/ListRow';
import { ThemedText } from '@waymeter/mobile/src/components/ThemedText';
import { TouchTarget } from '@waymeter/mobile/src/components/TouchTarget';
import { createStylesHook } from '@waymeter/mobile/src/theme/createStylesHook';
import { RADIUS, SIZE, SPACING } from '@waymeter/mobile/src/theme/tokens';
import { parseDecimal } from '@waymeter/mobile/src/units/numberInput';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return <SwitchRow label={label} isOn={value} onChange={onChange} />;
}

export function NumberControl({ label, value, onChange }: ControlProps<number>): ReactElement {
  const styles = useStyles();
  return (
    <ListRow label={label}>
      <TextInput
        aria-label={label}
        inputMode="decimal"
        defaultValue={String(value)}
        onChangeText={(text) => onChange(parseDecimal(text) ?? value)}
        style={[styles.box, styles.input]}
      />
    </ListRow>
  );
}

export function ChoiceControl<Value extends string>({
  label,
  value,
  onChange,
  choices,
}: ControlProps<Value> & { choices: Record<Value, string> }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ThemedText variant="subheading" style={styles.groupLabel}>
        {label}
      </ThemedText>
      {(Object.keys(choices) as Value[]).map((choice) => (
        <TouchTarget
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.box, choice === value && styles.selected]}
        >
          <ThemedText variant="label" color={choice === value ? 'onAccent' : 'text'}>
            {choices[choice]}
          </ThemedText>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingVertical: SPACING.sm },
  groupLabel: { width: '100%' },
  box: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  input: { width: 96, minHeight: SIZE.touchTarget, color: colors.text },
  selected: { backgroundColor: colors.accent },
}));

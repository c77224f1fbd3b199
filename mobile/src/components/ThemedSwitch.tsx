import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface ThemedSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ThemedSwitch({ label, isOn, onChange }: ThemedSwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      accessible
      // Unlike View, Switch does not translate aria-label for the native component.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      trackColor={{ true: colors.accent, false: colors.outline }}
      thumbColor="#FFFFFF"
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS a switch aligns itself to the start of its row by default.
  switch: { alignSelf: 'center' },
});

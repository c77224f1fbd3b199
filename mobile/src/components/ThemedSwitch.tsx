import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface ThemedSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The platform's switch is smaller than a touch target, so the area around it also toggles it. */
export function ThemedSwitch({ label, isOn, onChange }: ThemedSwitchProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.target}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessible
        // Unlike View, Switch does not translate aria-label for the native component.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.outline }}
        thumbColor="#FFFFFF"
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  // On iOS a switch aligns itself to the start of its parent by default.
  switch: { alignSelf: 'center' },
});

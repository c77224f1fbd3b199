import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { PRESSED_OPACITY, SIZE } from '../theme/tokens';

type TouchTargetProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function TouchTarget({ style, ...pressableProps }: TouchTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});

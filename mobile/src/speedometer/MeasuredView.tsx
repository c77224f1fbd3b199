import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../components/useLayoutSize';
import type { Size } from '../units/size';

/** Used until the first layout event: about the room that the smallest phone has. */
const INITIAL_SIZE: Size = { width: 320, height: 280 };

interface MeasuredViewProps {
  children(size: Size): ReactNode;
}

/** Fills the free space and passes its size to `children`, which cannot change that size. */
export function MeasuredView({ children }: MeasuredViewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="measured-view" style={styles.fill} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{children(size ?? INITIAL_SIZE)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

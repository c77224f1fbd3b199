import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Used until the first layout event: about the room that the smallest phone has. */
const INITIAL_SIZE: Size = { width: 320, height: 280 };

interface MeasuredViewProps {
  children(size: Size): ReactNode;
}

/** Fills the free space and passes its size to `children`, which cannot change that size. */
export function MeasuredView({ children }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="measured-view" style={styles.fill} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

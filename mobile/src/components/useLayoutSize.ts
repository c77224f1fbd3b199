import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../units/size';

/** Returns a view's last non-empty size, null before that, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}

import { useState } from 'react';
import type { PressableProps } from 'react-native';

/** Longer than a raindrop or a brushing glove touches the screen. */
const UNLOCK_PRESS_DURATION_MS = 1000;

interface UnlockPress {
  label: string;
  isPressed: boolean;
  pressProps: Omit<PressableProps, 'style' | 'children'>;
}

/** Makes a button call `onUnlock` after a long press, or when a screen reader activates it. */
export function useUnlockPress(onUnlock: () => void): UnlockPress {
  const [isPressed, setIsPressed] = useState(false);
  return {
    label: isPressed ? 'Keep holding' : 'Hold to unlock',
    isPressed,
    pressProps: {
      delayLongPress: UNLOCK_PRESS_DURATION_MS,
      onPressIn: () => setIsPressed(true),
      onPressOut: () => setIsPressed(false),
      onLongPress: onUnlock,
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: onUnlock,
      onAccessibilityTap: onUnlock,
    },
  };
}

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import type { ToastStore } from './toastStore';
import { TouchTarget } from './TouchTarget';

const TOAST_DURATION_MS = 8000;
/** Keeps a toast above the tab bar and the buttons docked on it. */
const PORTRAIT_OFFSET = SIZE.tabBar + SIZE.tripButton + SPACING.xxl;

export function ToastHost({ store }: { store: ToastStore }): ReactElement | null {
  const styles = useStyles();
  const { toast } = useStore(store);
  const { isLandscape } = useWindowLayout();
  const bottom = useSafeAreaInsets().bottom + (isLandscape ? SPACING.lg : PORTRAIT_OFFSET);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(store.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);

  function runAction(): void {
    store.dismissToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <View style={[styles.layer, { bottom }]}>
      <View style={styles.toast}>
        <ThemedText variant="detail" color="page" role="status" style={styles.message}>
          {toast.message}
        </ThemedText>
        {toast.action && (
          <TouchTarget onPress={runAction}>
            <ThemedText variant="label" color="page">
              {toast.action.label}
            </ThemedText>
          </TouchTarget>
        )}
        <IconButton icon="close" label="Dismiss" color="page" onPress={store.dismissToast} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: 400 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.text,
  },
  message: { flex: 1, padding: SPACING.md },
}));

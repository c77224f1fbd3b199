import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { createStylesHook } from '../theme/createStylesHook';
import { PRESSED_OPACITY, SPACING } from '../theme/tokens';

interface SwipeToDeleteRowProps extends PropsWithChildren {
  recordId: string;
  title: string;
  onOpen(): void;
  onDelete(): void;
}

/** Reveals Delete on a swipe to the left. Screen readers get the same as an action. */
export function SwipeToDeleteRow({
  recordId,
  title,
  onOpen,
  onDelete,
  children,
}: SwipeToDeleteRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles rows, and a recycled row must not stay open.
  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  // Transparent while the row covers it, so that a screen reader skips it.
  function renderDeleteButton(swipeProgress: SharedValue<number>): ReactElement {
    return (
      <Animated.View style={{ opacity: swipeProgress }}>
        <Pressable
          role="button"
          aria-label={`Delete ${title}`}
          onPress={handleDelete}
          style={({ pressed }) => [styles.deleteButton, pressed && styles.pressedButton]}
        >
          <Icon name="trash-outline" size={20} color="onDanger" />
          <ThemedText variant="label" color="onDanger">
            Delete
          </ThemedText>
        </Pressable>
      </Animated.View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
    >
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'activate' }, { name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onOpen()
        }
        onPress={onOpen}
        style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.page },
  pressedRow: { backgroundColor: colors.header },
  deleteButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.danger,
  },
  pressedButton: { opacity: PRESSED_OPACITY },
}));

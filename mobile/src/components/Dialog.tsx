import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { ThemedText } from './ThemedText';

interface DialogProps extends PropsWithChildren {
  title: string;
  /** Called for Android's Back button. */
  onDismiss(): void;
}

/** A modal card that is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <ThemedText variant="heading" role="heading">
              {title}
            </ThemedText>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));

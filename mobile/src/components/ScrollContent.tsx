import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../theme/tokens';

/** The scrolling column of a page or form, with gutters and a gap between its children. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
});

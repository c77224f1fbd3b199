import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ThemedText } from './ThemedText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <ThemedText variant="section" role="heading" style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
});

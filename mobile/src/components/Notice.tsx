import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ThemedText } from './ThemedText';

interface NoticeProps extends PropsWithChildren {
  tone: 'info' | 'warning' | 'danger';
  message: string;
}

/** A tinted banner. `children` are its actions. */
export function Notice({ tone, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const tint = { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] };
  return (
    <View style={[styles.notice, tint]}>
      <ThemedText
        variant="label"
        color={tone}
        role="alert"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderLeftWidth: 3 },
  message: { flex: 1, fontWeight: '500', padding: SPACING.md },
});

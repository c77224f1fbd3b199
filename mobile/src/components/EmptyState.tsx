import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title?: string;
  message: string;
}

/** Fills a screen that has no content, and says why. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.circle}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      {title !== undefined && (
        <ThemedText variant="heading" role="heading" style={styles.text}>
          {title}
        </ThemedText>
      )}
      <ThemedText color="secondaryText" style={styles.text}>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  circle: { padding: SPACING.lg, borderRadius: 999, backgroundColor: colors.header },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.sm },
}));

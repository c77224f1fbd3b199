import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ThemedText } from '../components/ThemedText';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';

interface HeaderBarProps {
  title: string;
  leading: ReactNode;
  actions?: ReactNode;
}

export function HeaderBar({ title, leading, actions }: HeaderBarProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.bar}>
        {leading}
        <ThemedText
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {actions}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
}));

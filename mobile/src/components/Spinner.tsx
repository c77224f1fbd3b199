import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** Fills its parent while content loads. */
export function Spinner(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.area}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.page,
  },
}));

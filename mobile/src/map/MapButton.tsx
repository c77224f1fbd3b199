import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS } from '../theme/tokens';

/** An icon button that floats over a map. */
export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <IconButton {...props} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAlertNotice } from '../alerts/useAlertNotice';
import { createStylesHook } from '../theme/createStylesHook';
import { CAUTION_COLORS } from './cautionColors';

/** Red during an alert. A caution frames it in amber, which shows from the corner of the eye. */
export function DisplayBackground({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  const hasCaution = useAlertNotice()?.level === 'caution';
  return (
    <View testID="speed-display" style={[styles.background, style]}>
      {children}
      {hasCaution && <View testID="caution-frame" style={styles.cautionFrame} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.page },
  cautionFrame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 5,
    borderColor: CAUTION_COLORS.page,
    boxShadow: `inset 0 0 0 1px ${CAUTION_COLORS.text}`,
    pointerEvents: 'none',
  },
}));

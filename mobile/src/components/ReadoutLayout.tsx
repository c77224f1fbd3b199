import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';
import type { Size } from '../units/size';
import { useLayoutSize } from './useLayoutSize';

/** A readout is illegible in less room, so the page scrolls instead of shrinking it further. */
const MIN_READOUT_SIZE = 176;
const SIDE_PANEL_WIDTH = '42%';

interface ReadoutLayoutProps extends PropsWithChildren {
  notices: ReactNode;
  /** Draws the main value so that it fits `area`. */
  renderReadout(area: Size): ReactNode;
  /** Buttons that stay in view when the rest scrolls. */
  actions?: ReactNode;
}

/** One large readout, with `children` in a panel below it or, in landscape, beside it. */
export function ReadoutLayout({
  notices,
  renderReadout,
  actions,
  children,
}: ReadoutLayoutProps): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const [measuredArea, handleLayout] = useLayoutSize();
  const area = measuredArea ?? { width: MIN_READOUT_SIZE, height: MIN_READOUT_SIZE };
  const details = <View style={[styles.column, styles.details]}>{children}</View>;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.scrollContent}>
        {notices}
        <View style={styles.area} onLayout={handleLayout}>
          <View style={styles.readout}>{renderReadout(area)}</View>
        </View>
        {!isLandscape && <View style={styles.bottomPanel}>{details}</View>}
      </ScrollView>
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && (
          <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
            {details}
          </ScrollView>
        )}
        {actions && <View style={[styles.column, styles.actions]}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  area: { flexGrow: 1, minHeight: MIN_READOUT_SIZE, margin: SPACING.lg },
  // Out of the flow, so that the readout's size cannot change the area that determines it.
  readout: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  bottomPanel: { borderTopWidth: 1, borderColor: colors.divider },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.divider },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.lg,
  },
  details: { gap: SPACING.md, paddingVertical: SPACING.md },
  actions: { gap: SPACING.sm, paddingBottom: SPACING.md },
}));

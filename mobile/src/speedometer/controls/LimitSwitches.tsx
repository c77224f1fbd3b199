import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../components/TouchTarget';
import { describeLimit } from '../../limits/limitFormat';
import { useLimits, useToggleLimit } from '../../limits/useLimits';
import { useSettings } from '../../settings/useSettings';
import { SIZE, SPACING } from '../../theme/tokens';
import type { Orientation } from '../layouts/layouts';
import { LimitSign } from './LimitSign';

/** The height of the row of switches in portrait, and the width of their column in landscape. */
export const LIMIT_BAR_THICKNESS = SIZE.touchTarget + SPACING.sm;

export function LimitSwitches({ orientation }: { orientation: Orientation }): ReactElement {
  const settings = useSettings();
  const limits = useLimits();
  const toggleLimit = useToggleLimit();
  return (
    <View style={[styles.bar, styles[orientation]]}>
      {limits.map((limit) => (
        <TouchTarget
          key={limit.id}
          role="switch"
          aria-label={describeLimit(limit, settings)}
          aria-checked={limit.enabled}
          onPress={() => toggleLimit(limit.id)}
          style={styles.target}
        >
          <LimitSign limit={limit} />
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  portrait: { flexDirection: 'row', height: LIMIT_BAR_THICKNESS, paddingBottom: SPACING.sm },
  landscape: { width: LIMIT_BAR_THICKNESS, paddingLeft: SPACING.sm },
  target: { flex: 1, maxWidth: 62, maxHeight: 62 },
});

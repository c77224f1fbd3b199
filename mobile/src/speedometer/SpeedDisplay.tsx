import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLimits } from '../limits/useLimits';
import { LimitSwitches } from './controls/LimitSwitches';
import { Toolbar } from './controls/Toolbar';
import { DisplayBackground } from './DisplayBackground';
import { LayoutFrame } from './layouts/LayoutFrame';
import { useLayoutSwitcher } from './layouts/useLayoutSwitcher';
import { MeasuredView } from './MeasuredView';
import { LiveSpeedPanel } from './speed/SpeedPanel';
import { StatsPanel } from './stats/StatsPanel';

/** Five limit switches in a column need this height. With less, the screen scrolls. */
const MIN_HEIGHT = 240;

/** Every layout except HUD, with the controls around it. */
export function SpeedDisplay(): ReactElement {
  const { layout, switchLayout } = useLayoutSwitcher();
  const hasLimits = useLimits().length > 0 && layout.widgets.includes('limits');
  const limitSwitches = hasLimits ? <LimitSwitches orientation={layout.orientation} /> : null;
  const isLandscape = layout.orientation === 'landscape';
  return (
    <DisplayBackground style={styles.display}>
      {isLandscape && limitSwitches}
      <View style={styles.fill}>
        <Toolbar layoutName={layout.name} onSwitchLayout={switchLayout} />
        <MeasuredView>
          {(size) => (
            <LayoutFrame
              layout={layout}
              size={size}
              limitRow={isLandscape ? null : limitSwitches}
              renderSpeed={(speedSize) => <LiveSpeedPanel layout={layout} size={speedSize} />}
              renderStats={(plan) => <StatsPanel plan={plan} />}
            />
          )}
        </MeasuredView>
      </View>
    </DisplayBackground>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', minHeight: MIN_HEIGHT },
  fill: { flex: 1 },
});

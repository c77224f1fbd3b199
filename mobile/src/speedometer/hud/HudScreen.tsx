import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDisplayColors } from '../../displayColors/displayColors';
import { useRuntime } from '../../runtime/useRuntime';
import { useSettings } from '../../settings/useSettings';
import { ColorOverrideContext } from '../../theme/useColors';
import { DisplayBackground } from '../DisplayBackground';
import { getLayoutPair } from '../layouts/layouts';
import { useOrientation } from '../layouts/useOrientation';
import { MeasuredView } from '../MeasuredView';
import { LiveSpeedPanel } from '../speed/SpeedPanel';
import { useKeepAwake } from '../useKeepAwake';
import { HudControls } from './HudControls';
import { useOrientationLock } from './useOrientationLock';

const CONTROLS_TIMEOUT_MS = 6000;

const SCREEN_OPTIONS = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;

/** The speed alone, for reflection in a windscreen. It opens with its controls showing. */
export function HudScreen(): ReactElement {
  const { clock } = useRuntime().services;
  const { hudMirror } = useSettings();
  const colors = useDisplayColors({ isHud: true });
  const layout = getLayoutPair('hud')[useOrientation()];
  const { lockedOrientation, rotateScreen } = useOrientationLock();
  const [hasControls, setHasControls] = useState(true);
  useKeepAwake('hud', true);

  // Mirror and Rotate restart the timeout.
  useEffect(() => {
    if (!hasControls) return undefined;
    return clock.scheduleTimeout(() => setHasControls(false), CONTROLS_TIMEOUT_MS);
  }, [clock, hasControls, hudMirror, lockedOrientation]);

  return (
    <ColorOverrideContext value={colors}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar hidden />
      <DisplayBackground>
        <SafeAreaView style={[styles.fill, layout.orientation === 'landscape' && styles.row]}>
          <View style={styles.fill}>
            <View testID="hud-picture" style={[styles.fill, hudMirror && styles.mirrored]}>
              <MeasuredView>
                {(size) => <LiveSpeedPanel layout={layout} size={size} />}
              </MeasuredView>
            </View>
            <Pressable
              role="button"
              aria-label={hasControls ? 'Hide controls' : 'Show controls'}
              onPress={() => setHasControls(!hasControls)}
              style={StyleSheet.absoluteFill}
            />
          </View>
          {hasControls && <HudControls onRotate={rotateScreen} />}
        </SafeAreaView>
      </DisplayBackground>
    </ColorOverrideContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

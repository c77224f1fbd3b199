import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplayColors } from '../displayColors/displayColors';
import { TabPage } from '../navigation/TabPage';
import { LocationGate } from '../permissions/LocationGate';
import { LocationNotice } from '../permissions/LocationNotice';
import { useRecorderState } from '../runtime/useRecorderState';
import { ColorOverrideContext } from '../theme/useColors';
import { useWindowLayout } from '../theme/useWindowLayout';
import { TripButtons } from './controls/TripButtons';
import { useOpenDefaultHud } from './hud/useOpenDefaultHud';
import { SpeedDisplay } from './SpeedDisplay';
import { useKeepAwake } from './useKeepAwake';
import { WriteFailureNotice } from './WriteFailureNotice';

function Speedometer(): ReactElement {
  const displayColors = useDisplayColors({ isHud: false });
  const { isLandscape } = useWindowLayout();
  const { right, bottom } = useSafeAreaInsets();
  const isInUse = useRecorderState(({ trip, speedMs }) => trip !== null || speedMs > 0);
  useKeepAwake('speedometer', isInUse);
  useOpenDefaultHud();

  // The top inset keeps the page's colour, because the status bar's icons are chosen for that.
  const insetFill = { right: -right, bottom: -bottom, backgroundColor: displayColors.page };
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {isLandscape && <View style={[StyleSheet.absoluteFill, insetFill]} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        <LocationNotice />
        <WriteFailureNotice />
        <ColorOverrideContext value={displayColors}>
          <SpeedDisplay />
        </ColorOverrideContext>
      </ScrollView>
      <ColorOverrideContext value={isLandscape ? displayColors : null}>
        <TripButtons />
      </ColorOverrideContext>
    </View>
  );
}

export function SpeedometerScreen(): ReactElement {
  return (
    <TabPage title="Speedometer">
      <LocationGate>
        <Speedometer />
      </LocationGate>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  content: { flexGrow: 1 },
});

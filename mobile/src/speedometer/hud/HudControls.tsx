import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../navigation/navigateBack';
import { useSettings, useUpdateSettings } from '../../settings/useSettings';
import { DisplayButton } from '../controls/DisplayButton';
import { DOCK_STYLES } from '../controls/dock';
import { useOrientation } from '../layouts/useOrientation';

export function HudControls({ onRotate }: { onRotate(): void }): ReactElement {
  const { hudMirror } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View style={[DOCK_STYLES[useOrientation()], styles.controls]}>
      <DisplayButton label="Exit" icon="close" isStacked onPress={navigateBack} />
      <DisplayButton
        role="switch"
        aria-checked={hudMirror}
        label="Mirror"
        icon="swap-horizontal"
        isFilled={hudMirror}
        isStacked
        onPress={() => updateSettings({ hudMirror: !hudMirror })}
      />
      <DisplayButton label="Rotate" icon="refresh" isStacked onPress={onRotate} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 88 },
});

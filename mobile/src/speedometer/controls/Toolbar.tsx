import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { SPACING } from '../../theme/tokens';
import { MAX_DISPLAY_FONT_SCALE } from '../DisplayText';
import { SignalBadge } from '../SignalBadge';
import { TouchLockButton } from './TouchLockButton';

interface ToolbarProps {
  layoutName: string;
  onSwitchLayout(): void;
}

export function Toolbar({ layoutName, onSwitchLayout }: ToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <SignalBadge />
      <View style={styles.buttons}>
        <TouchLockButton />
        <IconButton
          icon="grid-outline"
          label={`Switch layout, now ${layoutName}`}
          onPress={onSwitchLayout}
        />
        <TouchTarget onPress={() => router.navigate('/hud')}>
          <ThemedText variant="label" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            HUD
          </ThemedText>
        </TouchTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  buttons: { flexDirection: 'row' },
});

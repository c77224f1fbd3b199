import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchLockModal } from '../components/TouchLockModal';
import { TouchTarget } from '../components/TouchTarget';
import { useUnlockPress } from '../components/useUnlockPress';
import { DARK_COLORS } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { ColorOverrideContext } from '../theme/useColors';
import { formatCount } from '../units/numberFormat';
import { useWalkState } from './useWalkState';

/** Small, so that a leg is unlikely to hold it through a pocket. */
const UNLOCK_BUTTON_SIZE = 64;

/** Black, because an OLED screen that must stay on then uses the least power. */
function PocketScreen({ onUnlock }: { onUnlock(): void }): ReactElement {
  const stepCount = useWalkState((state) => state.walk?.steps ?? 0);
  const { label, isPressed, pressProps } = useUnlockPress(onUnlock);
  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <ThemedText variant="measurement" color="secondaryText" style={styles.count}>
        {formatCount(stepCount, 'step')}
      </ThemedText>
      <TouchTarget aria-label={label} style={styles.unlockButton} {...pressProps}>
        <Icon name="lock-closed" color={isPressed ? 'accent' : 'outline'} />
      </TouchTarget>
      <ThemedText variant="detail" color="outline" aria-hidden>
        {label}
      </ThemedText>
    </View>
  );
}

/** Locks the screen against touches while the app stays in the foreground and counts steps. */
export function PocketModeButton(): ReactElement {
  const [isLocked, setIsLocked] = useState(false);
  return (
    <>
      <Button label="Pocket mode" variant="plain" onPress={() => setIsLocked(true)} />
      {isLocked && (
        <TouchLockModal>
          <ColorOverrideContext value={DARK_COLORS}>
            <PocketScreen onUnlock={() => setIsLocked(false)} />
          </ColorOverrideContext>
        </TouchLockModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: '#000000',
  },
  count: { marginBottom: SPACING.xl },
  unlockButton: {
    width: UNLOCK_BUTTON_SIZE,
    height: UNLOCK_BUTTON_SIZE,
    borderWidth: 1,
    borderRadius: UNLOCK_BUTTON_SIZE / 2,
    borderColor: DARK_COLORS.outline,
  },
});

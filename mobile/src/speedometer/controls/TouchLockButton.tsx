import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { TouchLockModal } from '../../components/TouchLockModal';
import { useUnlockPress } from '../../components/useUnlockPress';
import { SIZE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useOrientation } from '../layouts/useOrientation';
import { DisplayButton } from './DisplayButton';
import { DOCK_STYLES } from './dock';

/** Covers the trip buttons, and in portrait also the tabs. */
function UnlockPanel({ onUnlock }: { onUnlock(): void }): ReactElement {
  const colors = useColors();
  const orientation = useOrientation();
  const { top, right, bottom } = useSafeAreaInsets();
  const { label, isPressed, pressProps } = useUnlockPress(onUnlock);
  const frames = {
    portrait: { left: 0, right: 0, bottom: 0, paddingBottom: bottom },
    landscape: { top, right, bottom },
  };
  return (
    <View style={[styles.panel, frames[orientation], { backgroundColor: colors.page }]}>
      <View style={[DOCK_STYLES[orientation], styles[orientation]]}>
        <DisplayButton
          label={label}
          icon="lock-closed"
          isFilled={isPressed}
          isStacked
          {...pressProps}
        />
      </View>
    </View>
  );
}

export function TouchLockButton(): ReactElement {
  const [isLocked, setIsLocked] = useState(false);
  return (
    <>
      <IconButton
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        label="Lock touch"
        onPress={() => setIsLocked(true)}
      />
      {isLocked && (
        <TouchLockModal>
          <UnlockPanel onUnlock={() => setIsLocked(false)} />
        </TouchLockModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute' },
  portrait: { height: DOCK_STYLES.portrait.height + SIZE.tabBar + 1 },
  landscape: { flex: 1 },
});

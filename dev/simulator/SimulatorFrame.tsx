import { Button } from '@waymeter/mobile/src/components/Button';
import { ThemedText } from '@waymeter/mobile/src/components/ThemedText';
import { createStylesHook } from '@waymeter/mobile/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@waymeter/mobile/src/theme/tokens';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { persistPermissions } from './permissionStorage';
import type { Simulator } from './simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** The collapsed panel is a tab at the top centre, where no screen has a control. */
function SimulatorOverlay({ simulator }: { simulator: Simulator }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <View style={[styles.panel, { top }]}>
      <SimulatorPanel simulator={simulator} />
      <Button label="Close simulator" variant="plain" onPress={() => setIsOpen(false)} />
    </View>
  ) : (
    <Pressable
      testID="simulator-tab"
      role="button"
      onPress={() => setIsOpen(true)}
      style={[styles.tab, { top }]}
    >
      <ThemedText variant="caption" color="page" allowFontScaling={false}>
        Sim
      </ThemedText>
    </Pressable>
  );
}

export function SimulatorFrame({
  simulator,
  children,
}: PropsWithChildren<{ simulator: Simulator }>): ReactElement {
  const [arePermissionsLoaded, setArePermissionsLoaded] = useState(false);
  useEffect(() => {
    void persistPermissions(simulator.device).then(() => setArePermissionsLoaded(true));
  }, [simulator]);

  return (
    <SafeAreaProvider>
      {arePermissionsLoaded && children}
      <SimulatorOverlay simulator={simulator} />
    </SafeAreaProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: RADIUS.segment,
    borderBottomRightRadius: RADIUS.segment,
    backgroundColor: colors.secondaryText,
  },
  panel: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    maxHeight: '70%',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

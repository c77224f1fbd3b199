import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Logo } from '../components/Logo';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { useRuntime } from '../runtime/useRuntime';
import { SpeedUnitSection } from '../settings/UnitSections';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';

/** Explains the permissions before the system asks for them. */
export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { access } = useRuntime();

  async function requestPermissions(): Promise<void> {
    await access.requestLocation();
    await access.requestMotion();
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={48} />
          <ThemedText variant="title" role="heading">
            Welcome to Waymeter
          </ThemedText>
          <ThemedText color="secondaryText">
            Speedometer, odometer and trip log. Works offline, with no account.
          </ThemedText>
        </View>
        <View>
          <ListRow
            icon="location-outline"
            label="Location"
            caption="Measures your speed and route. Your trips stay on this phone."
          />
          <ListRow
            icon="footsteps-outline"
            label="Motion"
            caption="Counts your steps. Everything but the pedometer works without it."
          />
        </View>
        <SpeedUnitSection />
      </ScrollContent>
      <View style={styles.footer}>
        <Button label="Continue" isLarge onPress={requestPermissions} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  introduction: { gap: SPACING.md },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    padding: SPACING.lg,
  },
}));

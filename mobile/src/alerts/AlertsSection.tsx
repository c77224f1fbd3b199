import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { LinkRow, SwitchRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useLimits } from '../limits/useLimits';
import { useRuntime } from '../runtime/useRuntime';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { SPACING } from '../theme/tokens';

export function AlertsSection(): ReactElement {
  const { alerts, toasts } = useRuntime();
  const { vibrate, sound, topSpeedMs } = useSettings();
  const updateSettings = useUpdateSettings();
  const enabledRuleCount = useLimits().filter((limit) => limit.enabled).length;
  const enabledCount = enabledRuleCount + (topSpeedMs === null ? 0 : 1);

  async function testAlert(): Promise<void> {
    if (!vibrate && !sound) {
      toasts.showToast({
        message: 'Vibration and sound are off, so an alert only turns the display red.',
      });
    } else if (!(await alerts.playAlert())) {
      toasts.showToast({ message: 'Could not play the alert. The display will still turn red.' });
    }
  }

  return (
    <Section title="Alerts">
      <LinkRow
        icon="warning-outline"
        label="Speed limits"
        caption="Up to five, plus a top speed"
        value={enabledCount > 0 ? `${enabledCount} on` : 'Off'}
        onPress={() => router.navigate('/settings/limits')}
      />
      <SwitchRow
        icon="phone-portrait-outline"
        label="Vibration"
        isOn={vibrate}
        onChange={(isOn) => updateSettings({ vibrate: isOn })}
      />
      <SwitchRow
        icon="volume-high-outline"
        label="Sound"
        caption="Plays at the media volume"
        isOn={sound}
        onChange={(isOn) => updateSettings({ sound: isOn })}
      />
      <Button
        label="Test alert"
        icon="notifications-outline"
        variant="outlined"
        onPress={testAlert}
        style={styles.testButton}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  testButton: { marginTop: SPACING.md },
});

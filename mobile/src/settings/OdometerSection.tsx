import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { LinkRow, SwitchRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useMetric } from '../metrics/useMetric';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import { joinQuantity } from '../units/numberFormat';
import { useSettings, useUpdateSettings } from './useSettings';

export function OdometerSection(): ReactElement {
  const { odometer } = useRuntime();
  const { autoStartTrips } = useSettings();
  const updateSettings = useUpdateSettings();
  const awaitWrite = useAwaitWrite();
  const reading = joinQuantity(useMetric('odometer'));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <Section title="Odometer">
      <LinkRow
        icon="speedometer-outline"
        label="Starting value"
        caption="Match your vehicle"
        value={reading}
        onPress={() => router.navigate('/settings/odometer')}
      />
      <LinkRow
        icon="refresh-outline"
        label="Reset odometer"
        onPress={() => setIsConfirmingReset(true)}
      />
      <SwitchRow
        icon="play-circle-outline"
        label="Start trips automatically"
        caption="When you drive off with the app open"
        isOn={autoStartTrips}
        onChange={(isOn) => updateSettings({ autoStartTrips: isOn })}
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset the odometer?"
          message={`It reads ${reading} and will start again from 0. Your trips are kept.`}
          confirmLabel="Reset"
          onConfirm={() => awaitWrite(odometer.setReading(0))}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Section>
  );
}

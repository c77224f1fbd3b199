import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useSettings } from '../settings/useSettings';
import { joinQuantity } from '../units/numberFormat';
import { formatMeasurement } from './bodyMeasurements';

export function PedometerSection(): ReactElement {
  const settings = useSettings();
  return (
    <Section title="Pedometer">
      <LinkRow
        icon="scale-outline"
        label="Weight"
        caption="For the calorie estimate"
        value={joinQuantity(formatMeasurement('weightKg', settings))}
        onPress={() => router.navigate('/settings/weight')}
      />
      <LinkRow
        icon="footsteps-outline"
        label="Step length"
        caption="For the distance of a walk"
        value={joinQuantity(formatMeasurement('stepLengthM', settings))}
        onPress={() => router.navigate('/settings/step-length')}
      />
    </Section>
  );
}

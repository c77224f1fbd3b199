import type { ReactElement } from 'react';
import { Section } from '../components/Section';
import { SegmentedPicker, type PickerOption } from '../components/SegmentedPicker';
import type { DistanceUnits, SpeedUnit } from '../units/units';
import type { Settings } from './settings';
import { useSettings, useUpdateSettings } from './useSettings';

const SPEED_UNIT_OPTIONS: PickerOption<SpeedUnit>[] = [
  { value: 'mph', label: 'mph' },
  { value: 'kmh', label: 'km/h' },
  { value: 'ms', label: 'm/s' },
  { value: 'kn', label: 'knots' },
];

const DECIMALS_OPTIONS = [0, 1, 2].map((value) => ({ value, label: String(value) }));

const DISTANCE_UNIT_OPTIONS: PickerOption<DistanceUnits>[] = [
  { value: 'auto', label: 'Automatic' },
  { value: 'imperial', label: 'Miles and feet' },
  { value: 'nautical', label: 'Nautical miles' },
];

interface PickerSectionProps<Key extends keyof Settings> {
  title: string;
  settingKey: Key;
  options: PickerOption<Settings[Key]>[];
}

function PickerSection<Key extends keyof Settings>({
  title,
  settingKey,
  options,
}: PickerSectionProps<Key>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={title}>
      <SegmentedPicker
        label={title}
        options={options}
        value={settings[settingKey]}
        onChange={(value) => updateSettings({ [settingKey]: value })}
      />
    </Section>
  );
}

export function SpeedUnitSection(): ReactElement {
  return <PickerSection title="Speed unit" settingKey="unit" options={SPEED_UNIT_OPTIONS} />;
}

export function UnitSections(): ReactElement {
  return (
    <>
      <SpeedUnitSection />
      <PickerSection title="Decimal places" settingKey="decimals" options={DECIMALS_OPTIONS} />
      <PickerSection
        title="Distance units"
        settingKey="distanceUnits"
        options={DISTANCE_UNIT_OPTIONS}
      />
    </>
  );
}

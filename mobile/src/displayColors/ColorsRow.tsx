import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow } from '../components/ListRow';
import { useSettings } from '../settings/useSettings';
import { findPreset } from './colorPresets';

export function ColorsRow(): ReactElement {
  const preset = findPreset(useSettings());
  return (
    <LinkRow
      icon="color-palette-outline"
      label="Colours"
      caption="Eight presets or your own"
      value={preset?.name ?? 'Custom'}
      onPress={() => router.navigate('/settings/colors')}
    />
  );
}

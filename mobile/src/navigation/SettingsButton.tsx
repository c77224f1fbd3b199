import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}

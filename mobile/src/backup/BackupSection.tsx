import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { summarizeStatus } from './status/statusText';
import { useBackupState } from './useBackupState';

export function BackupSection(): ReactElement {
  const { icon, title } = useBackupState(summarizeStatus);
  return (
    <Section title="Your data">
      <LinkRow
        icon={icon}
        label="Backup"
        caption={title}
        onPress={() => router.navigate('/settings/backup')}
      />
    </Section>
  );
}

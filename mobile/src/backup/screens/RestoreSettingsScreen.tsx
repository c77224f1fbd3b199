import type { ReactElement } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { describeError } from '../errorText';
import { useServerQuery } from '../serverHooks';
import { DeviceBackupRow } from './DeviceBackupRow';

export function RestoreSettingsScreen(): ReactElement {
  const { installationId } = useRuntime().odometer.store.getState();
  const query = useServerQuery('deviceBackups', (client) => client.GET('/api/v1/device-backups'));

  return (
    <StackPage title="Restore settings">
      <QueryContent query={query} errorMessage={describeError(query.error)}>
        {(deviceBackups) => (
          <ScrollContent>
            <ThemedText color="secondaryText">
              {deviceBackups.some((deviceBackup) => deviceBackup.installationId !== installationId)
                ? 'Each phone backs up its own odometer, settings and speed limits. Choose the one to copy to this phone.'
                : 'There is nothing to restore yet. Sign in on another phone, and its odometer and settings appear here.'}
            </ThemedText>
            {deviceBackups.map((deviceBackup) => (
              <DeviceBackupRow
                key={deviceBackup.installationId}
                deviceBackup={deviceBackup}
                onDeleted={query.refetch}
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </StackPage>
  );
}

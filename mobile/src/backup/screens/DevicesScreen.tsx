import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { formatDateTime } from '../../units/timeFormat';
import type { Schemas } from '../api/apiClient';
import { describeError } from '../errorText';
import { useServerAction, useServerQuery } from '../serverHooks';

type SignOutTarget = Schemas['SignedInDevice'] | 'otherDevices';

export function DevicesScreen(): ReactElement {
  const { callApi } = useRuntime().backup;
  const [target, setTarget] = useState<SignOutTarget | null>(null);
  const query = useServerQuery('devices', (client) => client.GET('/api/v1/devices'));
  const signOut = useServerAction(async (device: SignOutTarget) => {
    await callApi((client) =>
      device === 'otherDevices'
        ? client.DELETE('/api/v1/devices')
        : client.DELETE('/api/v1/devices/{deviceId}', {
            params: { path: { deviceId: device.id } },
          }),
    );
    await query.refetch();
  });

  function renderDevice(device: Schemas['SignedInDevice']): ReactElement {
    const { id, name, isCurrent, lastActiveAt } = device;
    const caption = isCurrent ? 'This phone' : `Last active ${formatDateTime(lastActiveAt)}`;
    return (
      <ListRow key={id} icon="phone-portrait-outline" label={name} caption={caption}>
        {!isCurrent && (
          <IconButton
            icon="log-out-outline"
            label={`Sign out ${name}`}
            onPress={() => setTarget(device)}
          />
        )}
      </ListRow>
    );
  }

  return (
    <StackPage title="Devices">
      <QueryContent query={query} errorMessage={describeError(query.error)}>
        {(devices) => (
          <ScrollContent>
            <View>{devices.map(renderDevice)}</View>
            {devices.length > 1 && (
              <Button
                label="Sign out all other devices"
                variant="outlined"
                isBusy={signOut.isPending}
                onPress={() => setTarget('otherDevices')}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {target && (
        <ConfirmDialog
          title={`Sign out ${target === 'otherDevices' ? 'all other devices' : target.name}?`}
          message="A signed-out device stops backing up. It keeps the trips that it already has."
          confirmLabel="Sign out"
          onConfirm={() => signOut.mutate(target)}
          onClose={() => setTarget(null)}
        />
      )}
    </StackPage>
  );
}

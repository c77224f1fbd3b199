import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ThemedText } from '../../components/ThemedText';
import { navigateBack } from '../../navigation/navigateBack';
import { useAwaitWrite } from '../../runtime/useAwaitWrite';
import { useRuntime } from '../../runtime/useRuntime';
import { useSettings } from '../../settings/useSettings';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { joinQuantity } from '../../units/numberFormat';
import { formatLongDistance } from '../../units/quantityFormat';
import { formatDateTime } from '../../units/timeFormat';
import { useServerAction } from '../serverHooks';
import { restoreDeviceBackup, type DeviceBackup } from '../sync/deviceBackup';

interface DeviceBackupRowProps {
  deviceBackup: DeviceBackup;
  onDeleted(): Promise<unknown>;
}

export function DeviceBackupRow({ deviceBackup, onDeleted }: DeviceBackupRowProps): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { backup, odometer, toasts } = runtime;
  const awaitWrite = useAwaitWrite();
  const [openDialog, setOpenDialog] = useState<'restore' | 'delete' | null>(null);
  const { deviceName, installationId, odometerM, updatedAt } = deviceBackup;
  const isThisPhone = installationId === odometer.store.getState().installationId;
  // The backup's own units give the number that its owner remembers.
  const reading = joinQuantity(formatLongDistance(odometerM, deviceBackup.settings));
  const currentReading = joinQuantity(formatLongDistance(odometer.getReadingM(), useSettings()));

  const deletion = useServerAction(async () => {
    const params = { path: { installationId } };
    await backup.callApi((client) =>
      client.DELETE('/api/v1/device-backups/{installationId}', { params }),
    );
    await onDeleted();
  });

  async function handleRestore(): Promise<void> {
    if (await awaitWrite(restoreDeviceBackup(runtime, deviceBackup))) {
      toasts.showToast({ message: `Settings restored. The odometer reads ${reading}.` });
      navigateBack();
    }
  }

  return (
    <View role="group" aria-label={`${deviceName}, ${reading}`} style={styles.row}>
      <View>
        <ThemedText variant="subheading">
          {isThisPhone ? `${deviceName} (this phone)` : deviceName}
        </ThemedText>
        <ThemedText variant="measurement">{reading}</ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          Backed up {formatDateTime(updatedAt)}
        </ThemedText>
      </View>
      {!isThisPhone && (
        <ButtonRow>
          <Button label="Restore" onPress={() => setOpenDialog('restore')} />
          <Button
            label="Remove"
            variant="outlined"
            isBusy={deletion.isPending}
            onPress={() => setOpenDialog('delete')}
          />
        </ButtonRow>
      )}
      {openDialog === 'restore' && (
        <ConfirmDialog
          title="Replace settings and odometer?"
          message={`This phone’s odometer will change from ${currentReading} to ${reading}. Its settings and speed limits will be replaced with those of ${deviceName}.`}
          confirmLabel="Replace"
          onConfirm={handleRestore}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this settings backup?"
          message={`The settings of ${deviceName} and its reading of ${reading} will be deleted from the server. Trips and walks are kept.`}
          confirmLabel="Delete"
          onConfirm={deletion.mutate}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: SPACING.md,
    paddingBottom: SPACING.xl,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));

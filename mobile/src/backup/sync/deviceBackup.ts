import type { Core } from '../../runtime/core';
import type { Schemas } from '../api/apiClient';
import { getDeviceName } from '../api/deviceName';
import type { SyncContext } from './syncContext';

export type DeviceBackup = Schemas['StoredDeviceBackup'];

/** Replaces this installation's backup of its settings, limits and odometer: about 1 kB. */
export async function uploadDeviceBackup(context: SyncContext): Promise<void> {
  const { services, odometer, limits, callApi } = context;
  const settings = context.settings.getState();
  const decimals = settings.decimals as DeviceBackup['settings']['decimals'];
  await callApi((client) =>
    client.PUT('/api/v1/device-backups/{installationId}', {
      params: { path: { installationId: odometer.store.getState().installationId } },
      body: {
        deviceName: getDeviceName(services),
        odometerM: odometer.getReadingM(),
        settings: { ...settings, decimals },
        limits: limits.getState(),
      },
    }),
  );
}

/** Replaces this phone's settings, limits and odometer. After a failure it can be repeated. */
export async function restoreDeviceBackup(
  { settings, limits, odometer }: Core,
  deviceBackup: DeviceBackup,
): Promise<void> {
  await settings.update(() => deviceBackup.settings);
  await limits.update(() => deviceBackup.limits);
  await odometer.setReading(deviceBackup.odometerM);
}

import type { IconName } from '../../components/Icon';
import { formatCount, formatNumber } from '../../units/numberFormat';
import { hasErrorCode } from '../api/apiError';
import type { BackupState } from '../backupStore';
import { describeError, describeErrorCode } from '../errorText';
import type { SyncProgress, SyncStatus } from '../sync/syncContext';

interface StatusSummary {
  icon: IconName;
  title: string;
}

function summarizeProgress(progress: SyncProgress): StatusSummary {
  const position = `${formatNumber(progress.completedCount + 1)} of ${formatNumber(progress.totalCount)}`;
  return progress.isRestoring
    ? { icon: 'cloud-download-outline', title: `Restoring ${position}` }
    : { icon: 'cloud-upload-outline', title: `Backing up ${position}` };
}

function summarizeSync(status: SyncStatus): StatusSummary {
  if (status.progress) return summarizeProgress(status.progress);
  if (status.isSyncing) return { icon: 'sync-outline', title: 'Checking for changes' };
  if (hasErrorCode(status.syncError, 'offline')) {
    return { icon: 'cloud-offline-outline', title: 'Waiting for a connection' };
  }
  if (status.syncError) return { icon: 'warning-outline', title: 'Backup failed' };
  if (status.rejectedCount > 0) return { icon: 'warning-outline', title: 'Backup incomplete' };
  return { icon: 'cloud-done-outline', title: 'Up to date' };
}

export function summarizeStatus(state: BackupState): StatusSummary {
  if (state.hasLoadFailed) return { icon: 'warning-outline', title: 'Unavailable' };
  switch (state.session?.state) {
    case 'active':
      return summarizeSync(state);
    case 'unverified':
      return { icon: 'mail-outline', title: 'Confirm your email to start' };
    case 'expired':
      return { icon: 'warning-outline', title: 'Stopped. Sign in again' };
    default:
      return { icon: 'cloud-outline', title: 'Off' };
  }
}

/** Example: `2 changes to send, 1 trip to restore`. */
export function describeQueue({ outgoingCount, downloadCount }: SyncStatus): string | null {
  const parts = [
    outgoingCount > 0 && `${formatCount(outgoingCount, 'change')} to send`,
    downloadCount > 0 && `${formatCount(downloadCount, 'trip')} to restore`,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

export function describeProblem(status: SyncStatus): string | null {
  const { syncError, rejectedCount, rejectionCode } = status;
  if (hasErrorCode(syncError, 'offline')) {
    return 'You are offline. Backup continues when you reconnect.';
  }
  if (syncError) return describeError(syncError);
  if (rejectionCode === null) return null;
  return `${formatCount(rejectedCount, 'item')} could not be copied. ${describeErrorCode(rejectionCode)}`;
}

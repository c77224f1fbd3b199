import { useRuntime } from '../runtime/useRuntime';
import { useVisibleStore } from '../runtime/useVisibleStore';
import type { BackupState } from './backupStore';

export function useBackupState<Selection>(selector: (state: BackupState) => Selection): Selection {
  return useVisibleStore(useRuntime().backup.store, selector);
}

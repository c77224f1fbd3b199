import type { ReactElement } from 'react';
import { useIsSignedIn } from '../backup/useIsSignedIn';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import type { RecordKind } from './recordKind';

const MESSAGES: Record<RecordKind, string> = {
  trip: 'The odometer does not change. The trip will be deleted with its route.',
  walk: 'The walk will be deleted.',
};
const BACKUP_MESSAGE = 'It will also be removed from your backup and your other devices.';

interface DeleteRecordDialogProps {
  kind: RecordKind;
  id: string;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteRecordDialog({
  kind,
  id,
  onClose,
  onDeleted,
}: DeleteRecordDialogProps): ReactElement {
  const { trips, walks } = useRuntime();
  const awaitWrite = useAwaitWrite();
  const isSignedIn = useIsSignedIn();

  async function deleteRecord(): Promise<void> {
    const repository = kind === 'trip' ? trips : walks;
    if (await awaitWrite(repository.deleteById(id))) onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={`Delete this ${kind}?`}
      message={isSignedIn ? `${MESSAGES[kind]} ${BACKUP_MESSAGE}` : MESSAGES[kind]}
      confirmLabel="Delete"
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}

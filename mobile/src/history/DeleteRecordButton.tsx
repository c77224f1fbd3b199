import { useState, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { navigateBack } from '../navigation/navigateBack';
import { DeleteRecordDialog } from './DeleteRecordDialog';
import type { RecordKind } from './recordKind';

/** Deletes the record of a detail screen after a confirmation, then leaves that screen. */
export function DeleteRecordButton({ kind, id }: { kind: RecordKind; id: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${kind}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteRecordDialog
          kind={kind}
          id={id}
          onClose={() => setIsConfirming(false)}
          onDeleted={navigateBack}
        />
      )}
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { HISTORY_QUERY_KEY } from '../../runtime/QueryProvider';
import { useAwaitWrite } from '../../runtime/useAwaitWrite';
import { useRuntime } from '../../runtime/useRuntime';
import { formatCount } from '../../units/numberFormat';
import type { Session } from '../account/sessionTable';
import { formatOrigin } from '../api/serverAddress';
import { addOtherAccountRecords, countOtherAccountRecords } from '../sync/otherAccountRecords';
import { useBackupState } from '../useBackupState';

/** Offers to back up the records that another account left on this phone. */
export function OtherAccountNotice({ session }: { session: Session }): ReactElement | null {
  const runtime = useRuntime();
  const awaitWrite = useAwaitWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { accountKey, email, origin } = session;
  // A synchronisation can reveal that this account has some of the records already.
  const lastBackupAt = useBackupState((state) => state.lastBackupAt);
  const { data: counts } = useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'otherAccountRecords', accountKey, lastBackupAt],
    queryFn: () => countOtherAccountRecords(runtime, accountKey),
    placeholderData: (previousCounts) => previousCounts,
  });
  if (!counts?.length) return null;

  const countText = counts.map((count) => formatCount(count.recordCount, count.kind)).join(' and ');
  return (
    <>
      <Notice tone="info" message={`Not in this backup: ${countText} from another account.`}>
        <Button label="Add" variant="plain" onPress={() => setIsConfirming(true)} />
      </Notice>
      {isConfirming && (
        <ConfirmDialog
          title={`Upload ${countText}?`}
          message={`This copies another account’s history, with its routes, to ${email} on ${formatOrigin(origin)}.`}
          confirmLabel="Upload"
          isDestructive={false}
          onConfirm={() => awaitWrite(addOtherAccountRecords(runtime, accountKey))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

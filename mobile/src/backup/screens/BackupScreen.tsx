import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ScrollContent } from '../../components/ScrollContent';
import { Spinner } from '../../components/Spinner';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { isSignedIn } from '../account/sessionTable';
import { ServerAddressForm } from '../forms/ServerAddressForm';
import { VerifyEmailForm } from '../forms/VerifyEmailForm';
import { OtherAccountNotice } from '../status/OtherAccountNotice';
import { StatusPanel } from '../status/StatusPanel';
import { useBackupState } from '../useBackupState';
import { AccountSection } from './AccountSection';

function BackupContent(): ReactElement {
  const { backup } = useRuntime();
  const session = useBackupState((state) => state.session);
  const hasLoadFailed = useBackupState((state) => state.hasLoadFailed);

  if (hasLoadFailed) {
    const message = 'Could not read the backup settings on this phone.';
    return <ErrorState message={message} onRetry={backup.loadSession} />;
  }
  if (session === undefined) return <Spinner />;
  if (!session || !isSignedIn(session)) {
    return (
      <ScrollContent>
        <ServerAddressForm lastSession={session} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent key={session.state}>
      {session.state === 'unverified' ? (
        <VerifyEmailForm email={session.email} />
      ) : (
        <>
          <StatusPanel />
          <OtherAccountNotice session={session} />
        </>
      )}
      <AccountSection session={session} />
    </ScrollContent>
  );
}

export function BackupScreen(): ReactElement {
  return (
    <StackPage title="Backup">
      <BackupContent />
    </StackPage>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LinkRow, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAwaitWrite } from '../../runtime/useAwaitWrite';
import { useRuntime } from '../../runtime/useRuntime';
import { formatCount } from '../../units/numberFormat';
import type { Session } from '../account/sessionTable';
import { formatOrigin } from '../api/serverAddress';
import { useBackupState } from '../useBackupState';

function describeSignOut(outgoingCount: number): string {
  const message = 'Backup stops. Your trips and walks stay on this phone.';
  if (outgoingCount === 0) return message;
  return `${message} ${formatCount(outgoingCount, 'change')} will be sent when you sign in again.`;
}

export function AccountSection({ session }: { session: Session }): ReactElement {
  const { backup } = useRuntime();
  const awaitWrite = useAwaitWrite();
  const outgoingCount = useBackupState((state) => state.outgoingCount);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Section title="Account">
      <ListRow icon="person-outline" label={session.email} caption={formatOrigin(session.origin)} />
      {session.state === 'active' && (
        <>
          <LinkRow
            icon="speedometer-outline"
            label="Restore settings and odometer"
            caption="From another phone"
            onPress={() => router.navigate('/settings/backup/restore')}
          />
          <LinkRow
            icon="phone-portrait-outline"
            label="Devices"
            caption="Where you are signed in"
            onPress={() => router.navigate('/settings/backup/devices')}
          />
          <LinkRow
            icon="key-outline"
            label="Change password"
            onPress={() => router.navigate('/settings/backup/change-password')}
          />
        </>
      )}
      <LinkRow
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <LinkRow
        icon="trash-outline"
        label="Delete account"
        onPress={() => router.navigate('/settings/backup/delete-account')}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message={describeSignOut(outgoingCount)}
          confirmLabel="Sign out"
          isDestructive={false}
          onConfirm={() => awaitWrite(backup.signOut())}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Section>
  );
}

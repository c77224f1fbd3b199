import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { CodeInput, EmailInput, PasswordInput } from '../forms/AccountInputs';
import { codeSchema, emailSchema, newPasswordSchema } from '../forms/fieldSchemas';
import { ResendCodeButton } from '../forms/ResendCodeButton';
import { SubmitButton } from '../forms/SubmitButton';
import { useServerForm } from '../forms/useServerForm';
import { useBackupState } from '../useBackupState';

function RequestCodeForm({ onSent }: { onSent(email: string): void }): ReactElement {
  const { backup } = useRuntime();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useServerForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: params.email ?? '' },
    errorFields: { validation_failed: 'email' },
    async sendValues({ email }) {
      await backup.requestResetCode(email);
      onSent(email);
    },
  });

  return (
    <ScrollContent>
      <ThemedText color="secondaryText">
        You will get an email with a code for choosing a new password.
      </ThemedText>
      <EmailInput form={form} name="email" />
      <SubmitButton form={form} label="Send code" />
    </ScrollContent>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { backup, toasts } = useRuntime();
  const form = useServerForm({
    schema: z.object({ code: codeSchema, newPassword: newPasswordSchema }),
    defaultValues: { code: '', newPassword: '' },
    errorFields: { invalid_code: 'code', validation_failed: 'newPassword' },
    async sendValues(values) {
      await backup.resetPassword({ email, ...values });
      toasts.showToast({ message: 'Password changed. Sign in with the new one.' });
    },
    onSuccess: (leaveScreen) => leaveScreen(),
  });

  return (
    <ScrollContent>
      <ThemedText color="secondaryText">
        If {email} has an account, an 8-digit code is on its way. A new password signs out all your
        devices.
      </ThemedText>
      <CodeInput form={form} name="code" nextName="newPassword" />
      <PasswordInput form={form} name="newPassword" label="New password" isNew />
      <SubmitButton form={form} label="Set new password" />
      <ResendCodeButton requestCode={() => backup.requestResetCode(email)} />
    </ScrollContent>
  );
}

export function ForgotPasswordScreen(): ReactElement {
  const server = useBackupState((state) => state.server);
  const [email, setEmail] = useState<string | null>(null);
  if (!server) return <Redirect href="/settings/backup" />;
  return (
    <StackPage title="Forgot password">
      {email === null ? <RequestCodeForm onSent={setEmail} /> : <NewPasswordForm email={email} />}
    </StackPage>
  );
}

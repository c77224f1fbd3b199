import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { ThemedText } from '../../components/ThemedText';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { formatOrigin } from '../api/serverAddress';
import { EmailInput, PasswordInput } from '../forms/AccountInputs';
import { emailSchema, newPasswordSchema, passwordSchema } from '../forms/fieldSchemas';
import { SubmitButton } from '../forms/SubmitButton';
import { useServerForm } from '../forms/useServerForm';
import { useBackupState } from '../useBackupState';

const ACCOUNT_OPTIONS = [
  { value: false, label: 'I have an account' },
  { value: true, label: 'New account' },
];

export function SignInScreen(): ReactElement {
  const { backup } = useRuntime();
  const server = useBackupState((state) => state.server);
  const lastEmail = useBackupState((state) => state.session?.email);
  const [isNewAccount, setIsNewAccount] = useState(false);
  const form = useServerForm({
    schema: z.object({
      email: emailSchema,
      password: isNewAccount ? newPasswordSchema : passwordSchema,
    }),
    defaultValues: { email: lastEmail ?? '', password: '' },
    errorFields: {
      invalid_credentials: 'password',
      email_taken: 'email',
      validation_failed: 'email',
    },
    sendValues: isNewAccount ? backup.createAccount : backup.signIn,
    onSuccess: (leaveScreen) => leaveScreen(),
  });
  if (!server) return <Redirect href="/settings/backup" />;

  function handleModeChange(isNew: boolean): void {
    setIsNewAccount(isNew);
    form.clearErrors();
  }

  function openPasswordReset(): void {
    const params = { email: form.getValues('email') };
    router.navigate({ pathname: '/settings/backup/forgot-password', params });
  }

  const actionLabel = isNewAccount ? 'Create account' : 'Sign in';
  return (
    <StackPage title={actionLabel}>
      <ScrollContent>
        {server.isRegistrationOpen && (
          <SegmentedPicker
            label="Account"
            options={ACCOUNT_OPTIONS}
            value={isNewAccount}
            onChange={handleModeChange}
          />
        )}
        <ThemedText color="secondaryText">
          Your trips with their routes, your walks, settings and odometer, and this phone’s name
          will be uploaded to {formatOrigin(server.origin)}.
        </ThemedText>
        <EmailInput form={form} name="email" nextName="password" />
        <PasswordInput form={form} name="password" label="Password" isNew={isNewAccount} />
        <SubmitButton form={form} label={actionLabel} />
        {server.isMailEnabled && !isNewAccount && (
          <Button label="Forgot password?" variant="plain" onPress={openPasswordReset} />
        )}
      </ScrollContent>
    </StackPage>
  );
}

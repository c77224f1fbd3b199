import type { ReactElement } from 'react';
import { z } from 'zod';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { PasswordInput } from '../forms/AccountInputs';
import { newPasswordSchema, passwordSchema } from '../forms/fieldSchemas';
import { SubmitButton } from '../forms/SubmitButton';
import { useServerForm } from '../forms/useServerForm';

export function ChangePasswordScreen(): ReactElement {
  const { backup, toasts } = useRuntime();
  const form = useServerForm({
    schema: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword', validation_failed: 'newPassword' },
    async sendValues(body) {
      await backup.callApi((client) => client.POST('/api/v1/account/change-password', { body }));
      toasts.showToast({ message: 'Password changed.' });
    },
    onSuccess: (leaveScreen) => leaveScreen(),
  });

  return (
    <StackPage title="Change password">
      <ScrollContent>
        <ThemedText color="secondaryText">
          Your other devices will be signed out. They keep their trips.
        </ThemedText>
        <PasswordInput
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label="Current password"
        />
        <PasswordInput form={form} name="newPassword" label="New password" isNew />
        <SubmitButton form={form} label="Change password" />
      </ScrollContent>
    </StackPage>
  );
}

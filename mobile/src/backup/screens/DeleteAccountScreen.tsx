import type { ReactElement } from 'react';
import { z } from 'zod';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { StackPage } from '../../navigation/StackPage';
import { useRuntime } from '../../runtime/useRuntime';
import { PasswordInput, VerbatimInput } from '../forms/AccountInputs';
import { passwordSchema } from '../forms/fieldSchemas';
import { SubmitButton } from '../forms/SubmitButton';
import { useServerForm } from '../forms/useServerForm';

const confirmationSchema = z
  .string()
  .trim()
  .regex(/^delete$/i, 'Type the word DELETE.');

export function DeleteAccountScreen(): ReactElement {
  const { backup, toasts } = useRuntime();
  const form = useServerForm({
    schema: z.object({ password: passwordSchema, confirmation: confirmationSchema }),
    defaultValues: { password: '', confirmation: '' },
    errorFields: { wrong_password: 'password' },
    async sendValues({ password }) {
      await backup.deleteAccount(password);
      toasts.showToast({ message: 'Account deleted. Your trips are still on this phone.' });
    },
    onSuccess: (leaveScreen) => leaveScreen(),
  });

  return (
    <StackPage title="Delete account">
      <ScrollContent>
        <ThemedText color="secondaryText">
          This deletes your account and its whole backup from the server, and cannot be undone.
          Trips and walks that are already on your phones stay there.
        </ThemedText>
        <PasswordInput form={form} name="password" nextName="confirmation" label="Password" />
        <VerbatimInput
          form={form}
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoComplete="off"
        />
        <SubmitButton form={form} label="Delete account" isDestructive />
      </ScrollContent>
    </StackPage>
  );
}

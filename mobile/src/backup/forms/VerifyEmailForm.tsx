import type { ReactElement } from 'react';
import { z } from 'zod';
import { Section } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { useRuntime } from '../../runtime/useRuntime';
import { CodeInput } from './AccountInputs';
import { codeSchema } from './fieldSchemas';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';
import { useServerForm } from './useServerForm';

export function VerifyEmailForm({ email }: { email: string }): ReactElement {
  const { backup } = useRuntime();
  const form = useServerForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: '' },
    errorFields: { invalid_code: 'code' },
    sendValues: ({ code }) => backup.verifyEmail(code),
  });

  return (
    <>
      <Section title="Confirm your email">
        <ThemedText color="secondaryText">
          Enter the 8-digit code that was sent to {email}. Backup starts straight after.
        </ThemedText>
      </Section>
      <CodeInput form={form} name="code" />
      <SubmitButton form={form} label="Confirm" />
      <ResendCodeButton
        requestCode={() =>
          backup.callApi((client) => client.POST('/api/v1/account/verification-code'))
        }
      />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { useRuntime } from '../../runtime/useRuntime';
import type { Session } from '../account/sessionTable';
import { createAddressSchema } from '../api/serverAddress';
import { VerbatimInput } from './AccountInputs';
import { SubmitButton } from './SubmitButton';
import { useServerForm } from './useServerForm';

export function ServerAddressForm({ lastSession }: { lastSession: Session | null }): ReactElement {
  const { backup, services } = useRuntime();
  const { developmentOrigin } = services.serverTransport;
  const form = useServerForm({
    schema: z.object({ origin: createAddressSchema(developmentOrigin) }),
    defaultValues: { origin: lastSession?.origin ?? developmentOrigin ?? '' },
    errorFields: { unreachable: 'origin', wrong_service: 'origin', incompatible_version: 'origin' },
    sendValues: ({ origin }) => backup.selectServer(origin),
    onSuccess: () => router.navigate('/settings/backup/sign-in'),
  });

  return (
    <>
      {lastSession?.state === 'expired' && (
        <Notice
          tone="warning"
          message={`This phone was signed out of ${lastSession.email}. Your trips are still here. Sign in to back them up again.`}
        />
      )}
      <Section title="Keep your trips if you lose this phone">
        <ThemedText color="secondaryText">
          Backup is optional. It needs a Waymeter server that you, or someone you trust, has set up.
          Your trips then also appear on your other phones.
        </ThemedText>
      </Section>
      <VerbatimInput
        form={form}
        name="origin"
        label="Server address"
        placeholder="backup.example.com"
        inputMode="url"
      />
      <SubmitButton form={form} label="Continue" />
    </>
  );
}

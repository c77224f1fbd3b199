import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { FormInput } from '../components/FormInput';
import { WRITE_FAILURE_MESSAGE } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import type { Trip } from '../trips/trip';
import { createSingleLineSchema } from '../units/textInput';

const MAX_NAME_LENGTH = 100;

const nameSchema = createSingleLineSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export function RenameTripDialog({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { trips, services } = useRuntime();
  const {
    control,
    formState: { isDirty, isSubmitting },
    handleSubmit,
    setError,
  } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: trip.name },
  });

  const saveName = handleSubmit(async ({ name }) => {
    try {
      await trips.renameById(trip.id, name);
      onClose();
    } catch (error) {
      services.logError(`Renaming trip ${trip.id} failed`, error);
      setError('name', { message: WRITE_FAILURE_MESSAGE });
    }
  });

  function handleBackButton(): void {
    if (isDirty) setError('name', { message: 'Save the new name, or cancel to discard it.' });
    else onClose();
  }

  return (
    <Dialog title="Rename trip" onDismiss={handleBackButton}>
      <FormInput
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onClose} />
        <Button label="Save" isBusy={isSubmitting} onPress={saveName} />
      </ButtonRow>
    </Dialog>
  );
}

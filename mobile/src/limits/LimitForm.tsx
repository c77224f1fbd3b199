import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { FormInput } from '../components/FormInput';
import { IconButton } from '../components/IconButton';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { StackPage } from '../navigation/StackPage';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useSettings } from '../settings/useSettings';
import { getSpeedUnit } from '../units/units';
import { createLimitFormSchema, formatSpeedField, type LimitFields } from './limitSchemas';

interface LimitFormProps {
  title: string;
  initialFields: LimitFields;
  onSave(fields: LimitFields): Promise<void>;
  /** Absent for a limit that is not stored yet. */
  onDelete?(): Promise<void>;
}

/** The page that adds or edits a limit. It closes when the write has succeeded. */
export function LimitForm({
  title,
  initialFields,
  onSave,
  onDelete,
}: LimitFormProps): ReactElement {
  const settings = useSettings();
  const awaitWrite = useAwaitWrite();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { symbol } = getSpeedUnit(settings);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(createLimitFormSchema(initialFields, settings)),
    defaultValues: {
      maxMs: formatSpeedField(initialFields.maxMs, settings),
      minMs: formatSpeedField(initialFields.minMs, settings),
      label: initialFields.label,
    },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  // The form revalidates only the edited field, but either speed can resolve the other's error.
  const [minText, maxText] = useWatch({ control, name: ['minMs', 'maxMs'] });
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [formState.isSubmitted, minText, maxText, trigger]);

  async function leaveAfterWrite(write: Promise<void>): Promise<void> {
    if (await awaitWrite(write)) leaveScreen();
  }

  const saveLimit = handleSubmit((fields) => leaveAfterWrite(onSave(fields)));
  const deleteButton = onDelete && (
    <IconButton
      icon="trash-outline"
      label="Delete limit"
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <StackPage title={title} actions={deleteButton}>
      <ScrollContent>
        <ThemedText color="secondaryText">Fill in either speed, or both.</ThemedText>
        <FormInput
          control={control}
          name="maxMs"
          label={`Maximum (${symbol})`}
          hint="Alerts you above this speed."
          inputMode="decimal"
          autoFocus={!onDelete}
          onSubmitEditing={() => saveLimit()}
        />
        <FormInput
          control={control}
          name="minMs"
          label={`Minimum (${symbol})`}
          hint="Alerts you when you drop back below this speed."
          inputMode="decimal"
          onSubmitEditing={() => saveLimit()}
        />
        <FormInput
          control={control}
          name="label"
          label="Label (optional)"
          hint="For example, Town or Motorway."
          enterKeyHint="done"
          onSubmitEditing={() => saveLimit()}
        />
        <Button label="Save" isBusy={formState.isSubmitting} onPress={saveLimit} />
      </ScrollContent>
      {discardDialog}
      {onDelete && isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this limit?"
          message="To keep it for later, switch it off instead."
          confirmLabel="Delete"
          onConfirm={() => leaveAfterWrite(onDelete())}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </StackPage>
  );
}

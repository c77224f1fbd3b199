import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { ServerForm } from './useServerForm';

interface SubmitButtonProps<Values extends FieldValues> {
  form: ServerForm<Values>;
  label: string;
  isDestructive?: boolean;
}

/** Ends a form: its general error, its button and its question before discarding. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  isDestructive = false,
}: SubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button
        label={label}
        variant={isDestructive ? 'destructive' : 'filled'}
        isBusy={isSubmitting}
        onPress={form.submitForm}
      />
      {form.discardDialog}
    </>
  );
}

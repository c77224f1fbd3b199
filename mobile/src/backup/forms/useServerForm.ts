import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useRuntime } from '../../runtime/useRuntime';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import { describeError } from '../errorText';

interface ServerFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field that shows each error. Any other error appears above the submit button. */
  errorFields: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
  sendValues(values: Values): Promise<void>;
  /** Navigates after a success, unless the user has left the screen during the request. */
  onSuccess?(leaveScreen: () => void): void;
}

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  discardDialog: ReactNode;
  submitForm(): void;
}

/** A form whose values go to the server. A failure keeps what was typed. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  sendValues,
  onSuccess,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const { logError } = useRuntime().services;
  const navigation = useNavigation();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);

  async function handleValidValues(values: Values): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) logError('Submitting a backup form failed', error);
      const field = error instanceof ApiError ? errorFields[error.code] : undefined;
      form.setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: true });
      return;
    }
    form.reset(values);
    if (navigation.isFocused()) onSuccess?.(leaveScreen);
  }

  function submitForm(): void {
    // The keyboard's return key stays active while the button is busy.
    if (!isSubmitting) void form.handleSubmit(handleValidValues)();
  }

  return { ...form, discardDialog, submitForm };
}

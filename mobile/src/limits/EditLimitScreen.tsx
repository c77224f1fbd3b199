import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { LimitForm } from './LimitForm';
import { removeLimit, upsertLimit } from './speedLimit';

export function EditLimitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { limits } = useRuntime();
  // Read once, so that the form stays while the screen closes after a deletion.
  const [limit] = useState(() => limits.getState().find((stored) => stored.id === id));
  if (!limit) return <Redirect href="/settings/limits" />;
  return (
    <LimitForm
      title="Edit limit"
      initialFields={limit}
      onSave={(fields) => limits.update((current) => upsertLimit(current, { ...limit, ...fields }))}
      onDelete={() => limits.update((current) => removeLimit(current, id))}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { LimitForm } from './LimitForm';
import type { LimitFields } from './limitSchemas';
import { upsertLimit } from './speedLimit';

const EMPTY_FIELDS: LimitFields = { label: '', minMs: null, maxMs: null };

export function AddLimitScreen(): ReactElement {
  const { limits, services } = useRuntime();
  // One ID for the screen's lifetime makes a double tap on Save add one limit.
  const [id] = useState(() => services.createUuid());

  function addLimit(fields: LimitFields): Promise<void> {
    const createdAt = new Date(services.clock.now()).toISOString();
    return limits.update((current) =>
      upsertLimit(current, { id, ...fields, enabled: true, createdAt }),
    );
  }

  return <LimitForm title="Add limit" initialFields={EMPTY_FIELDS} onSave={addLimit} />;
}

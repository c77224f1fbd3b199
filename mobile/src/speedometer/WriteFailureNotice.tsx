import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useRecorderState } from '../runtime/useRecorderState';
import { useRuntime } from '../runtime/useRuntime';

/** Stays after the toast has gone, for as long as part of a trip exists only in memory. */
export function WriteFailureNotice(): ReactElement | null {
  const { recorder } = useRuntime();
  const isWriteFailing = useRecorderState((state) => state.isWriteFailing);
  if (!isWriteFailing) return null;
  return (
    <Notice tone="danger" message="Trip not saved yet. Free some storage.">
      <Button label="Save now" variant="plain" onPress={() => recorder.flushWrites()} />
    </Notice>
  );
}

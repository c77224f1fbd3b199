import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';
import { Spinner } from '../components/Spinner';
import { useAppHost } from './AppHostContext';
import type { Runtime } from './runtime';
import { RuntimeContext } from './useRuntime';

/** Renders `children` once the stored data has been read. */
export function RuntimeProvider({ children }: PropsWithChildren): ReactElement {
  const { loadRuntime } = useAppHost();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadRuntime().then(setRuntime, () => setHasFailed(true));
  }, [hasFailed, loadRuntime]);

  if (hasFailed) {
    return (
      <ErrorState
        message="Waymeter could not open your saved data. Nothing has been deleted. Check that the phone has free storage, then try again."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return runtime ? <RuntimeContext value={runtime}>{children}</RuntimeContext> : <Spinner />;
}

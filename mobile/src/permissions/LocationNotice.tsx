import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { useRuntime } from '../runtime/useRuntime';
import { LOCATION_PROBLEMS } from './locationProblems';
import { useLocationAccess } from './useLocationAccess';

/** Warns of in-use access, and of access that is lost during a trip. */
export function LocationNotice(): ReactElement | null {
  const runtime = useRuntime();
  const locationAccess = useLocationAccess();
  const [isDismissed, setIsDismissed] = useState(false);

  const problem = LOCATION_PROBLEMS[locationAccess];
  if (problem) {
    return (
      <Notice tone="danger" message={problem.title}>
        <Button
          label={problem.actionLabel}
          variant="plain"
          onPress={() => problem.runAction(runtime)}
        />
      </Notice>
    );
  }
  if (locationAccess !== 'whileInUse' || isDismissed) return null;
  return (
    <Notice tone="warning" message="Recording stops when the app is closed.">
      <Button label="Fix" variant="plain" onPress={runtime.access.requestBackgroundLocation} />
      <IconButton
        icon="close"
        label="Hide warning"
        color="warning"
        onPress={() => setIsDismissed(true)}
      />
    </Notice>
  );
}

import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useRecorderState } from '../runtime/useRecorderState';
import { useRuntime } from '../runtime/useRuntime';
import { LOCATION_PROBLEMS, type LocationProblem } from './locationProblems';
import { useLocationAccess } from './useLocationAccess';

function ProblemCard({ problem }: { problem: LocationProblem }): ReactElement {
  const runtime = useRuntime();
  return (
    <EmptyState icon={problem.icon} title={problem.title} message={problem.message}>
      <Button label={problem.actionLabel} onPress={() => problem.runAction(runtime)} />
      <Button label="View history" variant="plain" onPress={() => router.navigate('/history')} />
    </EmptyState>
  );
}

/** Blocks a screen that needs location. A running trip stays reachable, so that it can be stopped. */
export function LocationGate({ children }: PropsWithChildren): ReactNode {
  const problem = LOCATION_PROBLEMS[useLocationAccess()];
  const hasTrip = useRecorderState((state) => state.trip !== null);
  return problem && !hasTrip ? <ProblemCard problem={problem} /> : children;
}

/** Blocks any other screen on a device without a receiver, which offers only History. */
export function ReceiverGate({ children }: PropsWithChildren): ReactNode {
  return useLocationAccess() === 'noHardware' ? <LocationGate>{children}</LocationGate> : children;
}

import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title="Something went wrong" message={message}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

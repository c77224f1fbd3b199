import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorState
      message="This screen could not be shown. Your trips are safe, and a running trip keeps recording."
      onRetry={retry}
    />
  );
}

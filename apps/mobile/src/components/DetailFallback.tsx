import type { ReactElement } from 'react';
import { DetailSkeleton } from './DetailSkeleton';
import { ErrorState } from './ErrorState';
import { ScreenScrollView } from './ScreenScrollView';

interface DetailFallbackProps {
  error: unknown;
  onRetry(): void;
}

/** A detail screen without data: its error, else its skeleton. */
export function DetailFallback({
  error,
  onRetry,
}: DetailFallbackProps): ReactElement {
  return (
    <ScreenScrollView>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <DetailSkeleton />
      )}
    </ScreenScrollView>
  );
}

import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface PendingScreenProps {
  title: string;
  error: unknown;
  onRetry(): unknown;
  skeleton?: ReactElement;
}

/** Stands in for a form until the data that sets its initial values has loaded. */
export function PendingScreen({
  title,
  error,
  onRetry,
  skeleton = <Skeleton />,
}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : skeleton}
    </Screen>
  );
}

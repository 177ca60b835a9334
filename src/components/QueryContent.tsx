import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  data: Data | undefined;
  error?: unknown;
  onRetry(): unknown;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

const DEFAULT_SKELETON = <Skeleton />;

/** Renders the last data if there is any, else the error, else a skeleton. */
export function QueryContent<Data>({
  data,
  error,
  onRetry,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={onRetry} /> : skeleton;
}

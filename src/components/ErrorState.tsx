import type { ReactElement } from 'react';

import { describeError } from '../api/errorWording';
import { EmptyState } from './EmptyState';
import { Danger, Refresh } from './icons';

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={Danger}
      tone="danger"
      title="Couldn’t load this"
      message={describeError(error)}
      action={{ label: 'Retry', icon: Refresh, onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';

import type { JobStatus } from '../api/types';
import { Badge } from './Badge';
import { JOB_STATUS_APPEARANCE } from './jobAppearance';

interface JobStatusBadgeProps {
  status: JobStatus;
  onPress?(): void;
}

export function JobStatusBadge({ status, onPress }: JobStatusBadgeProps): ReactElement {
  const { label, tone } = JOB_STATUS_APPEARANCE[status];
  return (
    <Badge
      label={label}
      tone={tone}
      struckThrough={status === 'cancelled'}
      onPress={onPress}
      accessibilityLabel={`Status: ${label}`}
    />
  );
}

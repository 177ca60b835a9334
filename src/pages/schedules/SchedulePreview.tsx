import type { ReactElement } from 'react';

import { describeError } from '../../api/errorWording';
import type { Schemas } from '../../api/types';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { usePreviewScheduleQuery } from '../../services/schedules';
import { PeriodList } from './PeriodList';

interface SchedulePreviewProps {
  title: string;
  request: Schemas['SchedulePreviewRequest'];
}

export function SchedulePreview({ title, request }: SchedulePreviewProps): ReactElement {
  const { data, error, refetch } = usePreviewScheduleQuery({ occurrenceCount: 4, ...request });
  if (error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Notice tone="danger" message={describeError(error)} action={action} />;
  }
  return data ? <PeriodList title={title} periods={data.periods} /> : <Skeleton rowCount={1} />;
}

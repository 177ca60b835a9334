import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { isNotFoundError } from '../../api/apiError';
import type { Job } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Briefcase } from '../../components/icons';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { useJob } from '../../offline/jobs/jobHooks';
import { NotSavedNotice } from '../notSaved/NotSavedNotice';
import { JobSkeleton } from './JobSkeleton';

interface JobLoaderProps {
  jobId: string;
  children(job: Job, refetch: () => unknown): ReactElement;
}

/** Renders `children` for the job, or a whole screen while it loads or when it cannot. */
export function JobLoader({ jobId, children }: JobLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { job, error, refetch } = useJob(jobId);

  if (isNotFoundError(error)) {
    return (
      <Screen title="Job">
        <NotSavedNotice itemId={jobId} />
        <EmptyState
          icon={Briefcase}
          tone="neutral"
          title="Not found."
          message="This job may have been deleted."
          action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  // A link to another job changes `jobId` on the same screen, whose forms must not carry over.
  if (job) return <Fragment key={job.id}>{children(job, refetch)}</Fragment>;
  return <PendingScreen title="Job" error={error} onRetry={refetch} skeleton={<JobSkeleton />} />;
}

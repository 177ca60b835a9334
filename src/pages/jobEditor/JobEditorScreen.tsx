import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useClient } from '../../offline/clients/clientHooks';
import { useJob } from '../../offline/jobs/jobHooks';
import { useStaffMembers } from '../../services/members';
import { EditJobForm } from './EditJobForm';
import { NewJobForm } from './NewJobForm';
import { PendingScreen } from '../../components/PendingScreen';
import type { JobEditorRouteParams } from './routeParams';
import { useJobOptions } from './useJobOptions';

function NewJob({ clientId }: { clientId: string | undefined }): ReactElement {
  const { options, error, refetch } = useJobOptions();
  const { client, isLoading } = useClient(clientId);
  if (!options || (clientId && isLoading)) {
    return <PendingScreen title="New job" error={options ? undefined : error} onRetry={refetch} />;
  }
  return <NewJobForm options={options} client={client ?? null} />;
}

function ExistingJob({ jobId }: { jobId: string }): ReactElement {
  const jobQuery = useJob(jobId);
  const staffQuery = useStaffMembers();
  if (!jobQuery.job || !staffQuery.members) {
    const { error, refetch } = jobQuery.job ? staffQuery : jobQuery;
    return <PendingScreen title="Edit job" error={error} onRetry={refetch} />;
  }
  return <EditJobForm job={jobQuery.job} members={staffQuery.members} />;
}

export function JobEditorScreen({
  route: { params },
}: StaticScreenProps<JobEditorRouteParams['JobEditor']>): ReactElement {
  return params?.jobId ? (
    <ExistingJob jobId={params.jobId} />
  ) : (
    <NewJob clientId={params?.clientId} />
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Job } from '../../api/types';
import { FIRM_WORK_LABEL } from '../../components/jobAppearance';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch } from '../../redux/hooks';
import { api } from '../../services/base';
import { NotSavedNotice } from '../notSaved/NotSavedNotice';
import { JobTimeTab } from '../time/JobTimeTab';
import { ActivityTab } from './ActivityTab';
import { JobFooter } from './JobFooter';
import { JobLinks } from './JobLinks';
import { JobLoader } from './JobLoader';
import { JobMenu } from './JobMenu';
import { JobRequests } from './JobRequests';
import { JobSummaryCard } from './JobSummaryCard';
import { NotesTab } from './NotesTab';
import type { JobDetailRouteParams } from './routeParams';
import { StepsTab } from './StepsTab';

const TABS = [
  { value: 'steps', label: 'Steps' },
  { value: 'time', label: 'Time' },
  { value: 'notes', label: 'Notes' },
  { value: 'activity', label: 'Activity' },
] as const;

export function JobDetailScreen({
  route,
}: StaticScreenProps<JobDetailRouteParams['JobDetail']>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(job, refetch) => <JobDetail job={job} refetchJob={refetch} />}
    </JobLoader>
  );
}

function JobDetail({ job, refetchJob }: { job: Job; refetchJob(): unknown }): ReactElement {
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('steps');
  const subtitleParts = [job.clientName ? job.title : FIRM_WORK_LABEL, job.taxForm];

  function refreshJob(): unknown {
    dispatch(api.util.invalidateTags(['JobNote', 'JobActivity', 'TimeEntry', 'Request']));
    return refetchJob();
  }

  return (
    <Screen
      title={job.clientName ?? job.title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={<JobMenu job={job} />}
      footer={<JobFooter job={job} showsReviewActions={tab === 'steps'} />}
      onRefresh={refreshJob}
    >
      <NotSavedNotice itemId={job.id} />
      <JobSummaryCard job={job} />
      {job.status === 'cancelled' && (
        <Notice message="This job is cancelled. You can still log time and add notes." />
      )}
      <SegmentedControl
        label="Job sections"
        options={TABS}
        value={tab}
        onChange={(value) => setTab(value)}
      />
      {tab === 'steps' && (
        <>
          <StepsTab job={job} />
          <JobRequests job={job} />
          <JobLinks job={job} />
        </>
      )}
      {tab === 'time' && <JobTimeTab job={job} />}
      {tab === 'notes' && <NotesTab job={job} />}
      {tab === 'activity' && <ActivityTab job={job} />}
    </Screen>
  );
}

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
import { JobContext, useShownJob } from './JobContext';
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

type Tab = (typeof TABS)[number]['value'];

export function JobDetailScreen({
  route,
}: StaticScreenProps<JobDetailRouteParams['JobDetail']>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(job, refetch) => (
        <JobContext value={job}>
          <JobDetail
            title={job.clientName ?? job.title}
            subtitle={describeWork(job)}
            refetchJob={refetch}
          />
        </JobContext>
      )}
    </JobLoader>
  );
}

function describeWork({ clientName, title, taxForm }: Job): string {
  return [clientName ? title : FIRM_WORK_LABEL, taxForm].filter(Boolean).join(' · ');
}

interface JobDetailProps {
  title: string;
  subtitle: string;
  refetchJob(): unknown;
}

function JobDetail({ title, subtitle, refetchJob }: JobDetailProps): ReactElement {
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<Tab>('steps');

  function refreshJob(): unknown {
    dispatch(api.util.invalidateTags(['JobNote', 'JobActivity', 'TimeEntry', 'Request']));
    return refetchJob();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={<JobMenu />}
      footer={<JobFooter showsReviewActions={tab === 'steps'} />}
      onRefresh={refreshJob}
    >
      <JobSections tab={tab} onTabChange={setTab} />
    </Screen>
  );
}

function JobSections({
  tab,
  onTabChange,
}: {
  tab: Tab;
  onTabChange(tab: Tab): void;
}): ReactElement {
  const job = useShownJob();
  return (
    <>
      <NotSavedNotice itemId={job.id} />
      <JobSummaryCard job={job} />
      {job.status === 'cancelled' && (
        <Notice message="This job is cancelled. You can still log time and add notes." />
      )}
      <SegmentedControl label="Job sections" options={TABS} value={tab} onChange={onTabChange} />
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
    </>
  );
}

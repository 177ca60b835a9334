import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Client, Job } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Add, CloudCross, TickCircle } from '../../components/icons';
import { JOB_STATUS_APPEARANCE, JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { JobStatusBadge } from '../../components/JobStatusBadge';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useIsCompact } from '../../components/useIsCompact';
import { formatDate, parseInstant } from '../../domain/calendarDate';
import { getFirmDate } from '../../domain/firmClock';
import { isJobOverdue } from '../../domain/jobDates';
import { formatCount } from '../../domain/plural';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useFirm } from '../../redux/sessionHooks';
import type { ClientJobs } from './useClientJobs';

const MAX_SHOWN_JOB_COUNT = 3;

function ClientJobRow({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const firm = useFirm();
  // In a compact row, a badge would leave the title one word a line.
  const hasBadge = !useIsCompact();
  const status = JOB_STATUS_APPEARANCE[job.status];
  const isOverdue = isJobOverdue(job, today);
  const dateText = job.completedAt
    ? `Done ${formatDate(getFirmDate(firm, parseInstant(job.completedAt)), today)}`
    : `Due ${formatDate(job.dueDate, today)}`;
  const statusText = `${dateText} · ${status.label}`;
  const badge = isOverdue ? (
    <Badge label="Overdue" tone="danger" />
  ) : (
    <JobStatusBadge status={job.status} />
  );
  const subtitleBesideBadge = isOverdue ? statusText : dateText;
  const subtitleWithoutBadge = isOverdue ? `Overdue · ${statusText}` : statusText;
  return (
    <Row
      title={job.title}
      subtitle={hasBadge ? subtitleBesideBadge : subtitleWithoutBadge}
      label={`${job.title}, ${statusText}${isOverdue ? ', overdue' : ''}`}
      icon={JOB_TYPE_APPEARANCE[job.jobType].icon}
      tone={isOverdue && !hasBadge ? 'danger' : status.tone}
      trailing={hasBadge ? badge : undefined}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}

interface ClientJobsSectionProps {
  client: Client;
  jobs: ClientJobs;
}

export function ClientJobsSection({
  client,
  jobs: { items, totalCount, unlistedClosedCount, error, refetch },
}: ClientJobsSectionProps): ReactElement {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason('see their jobs');
  // Offline, a list that was never loaded holds only the jobs that other screens loaded.
  const unloadedReason = client.jobCount > 0 ? offlineReason : undefined;
  const seeAllAction = {
    label: `See all ${totalCount}`,
    onPress: () =>
      navigation.navigate('FilteredJobs', { title: client.name, filters: { clientId: client.id } }),
  };
  return (
    <>
      <SectionHeader title="Jobs" action={totalCount > 0 ? seeAllAction : undefined} />
      <QueryContent
        data={items}
        error={error}
        onRetry={refetch}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(jobs) => (
          <RowGroup>
            {jobs.slice(0, MAX_SHOWN_JOB_COUNT).map((job) => (
              <ClientJobRow key={job.id} job={job} />
            ))}
            {unlistedClosedCount > 0 && (
              <Row
                title={formatCount(unlistedClosedCount, 'past job')}
                subtitle="Complete or cancelled"
                icon={TickCircle}
                tone="success"
                onPress={() =>
                  navigation.navigate('FilteredJobs', {
                    title: client.name,
                    filters: { clientId: client.id, open: false },
                  })
                }
              />
            )}
            {totalCount === 0 && unloadedReason !== undefined && (
              <Row
                title={formatCount(client.jobCount, 'job')}
                subtitle={unloadedReason}
                icon={CloudCross}
                tone="neutral"
              />
            )}
            {totalCount === 0 && unloadedReason === undefined && (
              <Row
                title="No jobs yet"
                subtitle="Start one from a template"
                icon={Add}
                tone="accent"
                disabledReason={client.archived ? 'Restore this client to start one' : undefined}
                onPress={() => navigation.navigate('JobEditor', { clientId: client.id })}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Job, JobFilters } from '../../api/types';
import { Edit2, ShieldTick } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getCurrentStep } from '../../domain/jobDates';
import { getChangeRequestNote } from '../../domain/jobRules';
import { useJobList } from '../../offline/jobs/jobHooks';
import { getJobHeadings } from '../jobs/jobHeadings';
import { JobLinkRow } from './JobLinkRow';

const TITLE = 'Back from review';
const MAX_ROW_COUNT = 5;

function ReviewedJobRow({ job }: { job: Job }): ReactElement {
  const { heading, subheading } = getJobHeadings(job);
  const note = getChangeRequestNote(job);
  const outcome = note ? `Changes: ${note}` : `Approved. Next: ${getCurrentStep(job)?.title}`;
  return (
    <JobLinkRow
      jobId={job.id}
      title={heading}
      captions={[subheading, outcome]}
      leading={<IconTile icon={note ? Edit2 : ShieldTick} tone={note ? 'accent' : 'success'} />}
    />
  );
}

/** The member's jobs that the reviewer has sent back or has just approved. */
export function BackFromReviewSection({ filters }: { filters: JobFilters }): ReactElement | null {
  const navigation = useNavigation();
  const { jobs = [], totalCount = 0 } = useJobList(filters);
  if (jobs.length === 0) return null;
  const seeAll = {
    label: `See all ${totalCount}`,
    onPress: () => navigation.navigate('FilteredJobs', { title: TITLE, filters }),
  };
  return (
    <>
      <SectionHeader title={TITLE} action={totalCount > MAX_ROW_COUNT ? seeAll : undefined} />
      <RowGroup>
        {jobs.slice(0, MAX_ROW_COUNT).map((job) => (
          <ReviewedJobRow key={job.id} job={job} />
        ))}
      </RowGroup>
    </>
  );
}

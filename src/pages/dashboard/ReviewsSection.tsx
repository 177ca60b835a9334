import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getFirstName } from '../../domain/names';
import type { Dashboard } from '../../services/dashboard';
import { useMemberName } from '../../services/members';
import { getJobHeadings } from '../jobs/jobHeadings';
import type { DashboardFilters } from './dashboardFilters';
import { JobLinkRow } from './JobLinkRow';

const TITLE = 'Waiting for my review';

function ReviewRow({ job }: { job: Job }): ReactElement {
  const getMemberName = useMemberName();
  const { heading, subheading } = getJobHeadings(job);
  return (
    <JobLinkRow
      jobId={job.id}
      title={heading}
      captions={[subheading, `from ${getFirstName(getMemberName(job.assigneeUid))}`]}
      leading={<IconTile icon={JOB_TYPE_APPEARANCE[job.jobType].icon} tone="info" />}
    />
  );
}

export function ReviewsSection({
  dashboard,
  filters,
}: {
  dashboard: Dashboard;
  filters: DashboardFilters;
}): ReactElement | null {
  const navigation = useNavigation();
  const { waitingForReview, waitingForReviewCount } = dashboard;
  if (waitingForReviewCount === 0) return null;
  return (
    <>
      <SectionHeader
        title={TITLE}
        action={{
          label:
            waitingForReviewCount > waitingForReview.length
              ? `See all ${waitingForReviewCount}`
              : 'See all',
          onPress: () =>
            navigation.navigate('FilteredJobs', { title: TITLE, filters: filters.myReviews }),
        }}
      />
      <RowGroup>
        {waitingForReview.map((job) => (
          <ReviewRow key={job.id} job={job} />
        ))}
      </RowGroup>
    </>
  );
}

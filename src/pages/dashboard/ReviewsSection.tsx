import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getFirstName } from '../../domain/names';
import type { Dashboard } from '../../services/dashboard';
import { useMemberName } from '../../services/members';
import { getJobHeadings } from '../jobs/jobHeadings';
import type { DashboardFilters } from './dashboardFilters';

const TITLE = 'Waiting for my review';

function ReviewRow({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const { heading, subheading } = getJobHeadings(job);
  return (
    <Row
      title={heading}
      subtitle={`${subheading} · from\u00a0${getFirstName(getMemberName(job.assigneeUid))}`}
      icon={JOB_TYPE_APPEARANCE[job.jobType].icon}
      tone="info"
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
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

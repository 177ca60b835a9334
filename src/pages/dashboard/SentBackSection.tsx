import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { JobFilters } from '../../api/types';
import { Edit2 } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getChangeRequestNote } from '../../domain/jobRules';
import { useJobList } from '../../offline/jobs/jobHooks';
import { getJobHeadings } from '../jobs/jobHeadings';
import { JobLinkRow } from './JobLinkRow';

const TITLE = 'Sent back to me';
const MAX_ROW_COUNT = 5;

/** The member's jobs on which the reviewer has asked for changes. */
export function SentBackSection({ filters }: { filters: JobFilters }): ReactElement | null {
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
        {jobs.slice(0, MAX_ROW_COUNT).map((job) => {
          const { heading, subheading } = getJobHeadings(job);
          return (
            <JobLinkRow
              key={job.id}
              jobId={job.id}
              title={heading}
              captions={[subheading, `“${getChangeRequestNote(job)}”`]}
              leading={<IconTile icon={Edit2} tone="accent" />}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TickCircle } from '../../components/icons';
import { JobList } from './JobList';
import type { JobListRouteParams } from './routeParams';

export function FilteredJobsScreen({
  route,
}: StaticScreenProps<JobListRouteParams['FilteredJobs']>): ReactElement {
  return (
    <JobList
      title={route.params.title}
      fixedFilters={route.params.filters}
      empty={{
        icon: TickCircle,
        tone: 'success',
        title: 'All clear',
        message: 'There are no jobs in this list right now.',
      }}
    />
  );
}

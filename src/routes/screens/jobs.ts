import { FilteredJobsScreen } from '../../pages/jobs/FilteredJobsScreen';
import { JobsScreen } from '../../pages/jobs/JobsScreen';
import type { AreaScreens } from '../types';

export const jobsScreens: AreaScreens = {
  tabs: { Jobs: JobsScreen },
  staff: { FilteredJobs: FilteredJobsScreen },
};

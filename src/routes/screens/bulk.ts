import { BulkCreateJobsScreen } from '../../pages/bulk/BulkCreateJobsScreen';
import { RollForwardScreen } from '../../pages/bulk/RollForwardScreen';
import type { AreaScreens } from '../types';

export const bulkScreens: AreaScreens = {
  staff: { BulkCreateJobs: BulkCreateJobsScreen, RollForward: RollForwardScreen },
};

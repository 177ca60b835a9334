import { EditJobStepsScreen } from '../../pages/jobDetail/EditJobStepsScreen';
import { JobDetailScreen } from '../../pages/jobDetail/JobDetailScreen';
import type { AreaScreens } from '../types';

export const jobDetailScreens: AreaScreens = {
  staff: { JobDetail: JobDetailScreen, EditJobSteps: EditJobStepsScreen },
};

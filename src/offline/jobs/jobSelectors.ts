import type { Job } from '../../api/types';
import { createItemSelectors } from '../createItemSelectors';

export const jobSelectors = createItemSelectors<Job>({
  detailEndpointName: 'getJob',
  isItem: (value): value is Job => 'loggedMinutes' in value && 'steps' in value,
  getPrediction: (definition) => definition.predictJob,
});

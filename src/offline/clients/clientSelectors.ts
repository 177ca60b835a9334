import type { Client } from '../../api/types';
import { createItemSelectors } from '../createItemSelectors';

export const clientSelectors = createItemSelectors<Client>({
  detailEndpointName: 'getClient',
  isItem: (value): value is Client => 'portalState' in value && 'version' in value,
  getPrediction: (definition) => definition.predictClient,
});

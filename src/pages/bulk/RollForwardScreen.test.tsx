import { screen } from '@testing-library/react-native';

import { buildFirm } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { createPlanningServer } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { RollForwardScreen } from './RollForwardScreen';

const ROUTE = 'POST /jobs/bulk/roll-forward';

it.each([
  ['2027-03-10T16:00:00Z', 2026],
  ['2027-12-10T16:00:00Z', 2027],
])('at %s rolls into tax year %s', async (serverTime, taxYear) => {
  const server = createPlanningServer();
  server.on(ROUTE, () => ({ createdCount: 40, skipped: [] }));
  await renderScreen(RollForwardScreen, { server, firm: buildFirm({ serverTime }) });

  await pressButton('Continue');
  await pressButton('Create 40 jobs');

  await screen.findByText('40 jobs created');
  expect(server.getRequests(ROUTE).at(-1)?.body).toEqual({
    taxYear,
    jobType: null,
    expectedCount: 40,
  });
});

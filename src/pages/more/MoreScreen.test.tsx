import { screen } from '@testing-library/react-native';

import { buildMember, buildPage, buildTimeEntry } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { MoreScreen } from './MoreScreen';

it.each([
  ['My time', 'MyTime'],
  ['Templates', 'Templates'],
  ['Team', 'Team'],
  ['Workload', 'Workload'],
  ['Reports', 'Reports'],
  ['Firm details', 'FirmDetails'],
  ['Settings', 'Settings'],
])('opens %s for an admin', async (title, expectedRoute) => {
  const app = await renderScreen(MoreScreen);

  await pressButton(title);

  expect(app.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('hides the firm section from staff', async () => {
  await renderScreen(MoreScreen, { member: buildMember({ role: 'staff' }) });

  expect(screen.getByText('My work')).toBeVisible();
  expect(screen.queryByText('Firm')).toBeNull();
});

it('shows the time that I logged this week', async () => {
  const server = createFakeServer();
  server.on('GET /time-entries', () => buildPage([buildTimeEntry({ minutes: 135 })]));

  await renderScreen(MoreScreen, { server });

  expect(await screen.findByText('2h 15m this week')).toBeVisible();
});

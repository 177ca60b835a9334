import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories';
import { buildSchedule, business, createPlanningServer } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { ClientSchedulesSection } from './ClientSchedulesSection';

function Section() {
  return <ClientSchedulesSection clientId={business.id} />;
}

it('lists each schedule with its next date, or as paused', async () => {
  const server = createPlanningServer();
  server.on('GET /schedules', () =>
    buildPage([buildSchedule(), buildSchedule({ id: 'other', name: 'payroll', state: 'paused' })]),
  );

  await renderScreen(Section, { server });

  expect(await screen.findByText('Every month · next new job due Apr 20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Payroll, paused' })).toBeOnTheScreen();
});

it('does not show a failed load as a client without schedules', async () => {
  const server = createPlanningServer();
  server.fail('GET /schedules', 500, 'internal_error');

  await renderScreen(Section, { server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

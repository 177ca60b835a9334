import { screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { createPlanningServer, individual } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import type { Job } from '../../api/types';
import { ExtendJobSheet } from './ExtendJobSheet';

const ROUTE = 'POST /jobs/:id/extension';

async function openSheet(taxForm: Job['taxForm']) {
  const job = buildJob({ clientId: individual.id, taxForm, dueDate: '2027-04-15' });
  const server = createPlanningServer();
  server.on(ROUTE, ({ body }) => ({ ...job, ...body, originalDueDate: job.dueDate, version: 2 }));
  const onClose = jest.fn();
  const app = await renderScreen(() => <ExtendJobSheet job={job} onClose={onClose} />, {
    server,
  });
  return { ...app, onClose };
}

it('extends to the automatic extension’s date', async () => {
  const { server, onClose } = await openSheet('1040');
  await screen.findByText('Automatic extension for Form 1040');

  await pressButton('Extend due date');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(server.getRequests(ROUTE)[0]?.body).toEqual({ dueDate: '2027-10-15' });
});

it('queues the extension offline', async () => {
  const { server, onClose, goOffline, goOnline } = await openSheet('1040');
  await screen.findByText('Automatic extension for Form 1040');
  await goOffline();

  await pressButton('Extend due date');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  await goOnline();

  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
});

it('asks for a date when the job has no form', async () => {
  await openSheet(null);

  await pressButton('Extend due date');

  expect(await screen.findByText('Choose the extended due date.')).toBeOnTheScreen();
});

it('opens the date picker on the first date that it allows', async () => {
  await openSheet(null);

  await pressButton('Extended due date');

  expect(screen.getByLabelText('Date picker')).toHaveDisplayValue('2027-04-16');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PREPARER } from '../../../test/factories';
import { pressButton, selectOption } from '../../../test/formActions';
import { createPlanningServer, individual } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { BulkCreateJobsScreen } from './BulkCreateJobsScreen';

async function openScreen(params?: object) {
  const server = createPlanningServer();
  server.on('POST /jobs/bulk', () => ({ createdCount: 1200, skipped: [] }));
  const app = await renderScreen(BulkCreateJobsScreen, { server, member: PREPARER, params });

  async function createJobs() {
    await pressButton('Continue');
    await pressButton('Create 1,200 jobs');
    await screen.findByText('1,200 jobs created');
    return server.getRequests('POST /jobs/bulk').at(-1)?.body;
  }
  return { ...app, createJobs };
}

it('defaults to a return for every individual, due on each one’s deadline', async () => {
  const { createJobs } = await openScreen();

  expect(await createJobs()).toMatchObject({
    clientFilters: { kind: 'individual' },
    templateId: 'Form 1040 return',
    taxYear: 2026,
    dueDate: null,
  });
});

it('leaves out the clients that the user marks', async () => {
  const { createJobs } = await openScreen();
  fireEvent.press(await screen.findByLabelText('Except'));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Elena Vasquez/ }));
  await pressButton('Done');

  expect((await createJobs()).excludedClientIds).toEqual([individual.id]);
});

it('takes preselected clients', async () => {
  const { createJobs } = await openScreen({ clientIds: [individual.id], clientKind: 'individual' });

  expect((await createJobs()).clientIds).toEqual([individual.id]);
});

it('sends exactly the preselected clients when there are thousands', async () => {
  const clientIds = Array.from({ length: 5000 }, (_, index) => `client-${index}`);
  const { createJobs } = await openScreen({ clientIds, clientKind: 'individual' });

  expect((await createJobs()).clientIds).toEqual(clientIds);
});

it('refuses more than 5,000 preselected clients', async () => {
  const clientIds = Array.from({ length: 5001 }, (_, index) => `client-${index}`);
  await openScreen({ clientIds, clientKind: 'individual' });

  await pressButton('Continue');

  expect(await screen.findByText('Choose at most 5,000 clients at once.')).toBeOnTheScreen();
});

it('asks for clients and a date for a template without a form', async () => {
  await openScreen();
  await selectOption('Template', 'Monthly close');

  await pressButton('Continue');

  expect(await screen.findByText('Choose at least one client.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a due date.')).toBeOnTheScreen();
});

it('closes without a prompt once the edited form is applied', async () => {
  const { createJobs, getCurrentRoute } = await openScreen();
  await selectOption('Tax year', '2025');
  await createJobs();

  await pressButton('Done');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

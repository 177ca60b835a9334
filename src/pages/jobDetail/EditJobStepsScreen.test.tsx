import { screen, waitFor } from '@testing-library/react-native';

import { PREPARER } from '../../../test/factories';
import { installFakeTimers } from '../../../test/fakeTimers';
import { fillFields, pressButton } from '../../../test/formActions';
import { buildReviewedJob, createJobServer } from '../../../test/jobDetail';
import { renderScreen } from '../../../test/render';
import { EditJobStepsScreen } from './EditJobStepsScreen';

const EDITS_ROUTE = 'POST /jobs/:id/step-edits';

async function renderEditor(job) {
  const server = createJobServer(job);
  const params = { jobId: job.id };
  const app = await renderScreen(EditJobStepsScreen, { server, member: PREPARER, params });
  await screen.findByLabelText('Step 2');
  return app;
}

installFakeTimers();

it('sends only the step that was renamed', async () => {
  const job = buildReviewedJob(1);
  const { server, getCurrentRoute } = await renderEditor(job);

  await fillFields({ 'Step 2': 'Prepare 1040 ' });
  await pressButton('Save steps');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(EDITS_ROUTE)[0].body.edits).toEqual([
    { type: 'update', stepId: job.steps[1].id, title: 'Prepare 1040' },
  ]);
});

it('asks for the name of an added step', async () => {
  await renderEditor(buildReviewedJob(1));

  await pressButton('Add step');
  await pressButton('Save steps');

  expect(await screen.findByText('Name this step, or remove it.')).toBeOnTheScreen();
});

it('does not let the preparer move a step past the review', async () => {
  const { server } = await renderEditor(buildReviewedJob(1));

  await pressButton(/step 2/i);
  await pressButton('Move down');
  await pressButton('Save steps');

  expect(await screen.findByText(/Only the reviewer or an admin/)).toBeOnTheScreen();
  expect(server.getRequests(EDITS_ROUTE)).toEqual([]);
});

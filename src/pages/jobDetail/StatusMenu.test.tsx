import { screen } from '@testing-library/react-native';

import { ADMIN, buildPage, PREPARER } from '../../../test/factories';
import { installFakeTimers } from '../../../test/fakeTimers';
import { pressButton, pressControl } from '../../../test/formActions';
import {
  buildReviewedJob,
  createJobServer,
  findStatus,
  renderJobDetail,
} from '../../../test/jobDetail';
import { buildRequest } from '../../../test/messageFactories';

async function chooseStatus(label) {
  await pressButton(/^Status/);
  await pressControl('radio', new RegExp(`^${label}`));
}

installFakeTimers();

it.each([
  'Not started, A step is already done.',
  'In progress, The next step is a review. Untick an earlier step to go back.',
  'Complete, Maya has to approve first.',
  'Cancelled, Only an admin can cancel a job.',
])('lists a status that is not possible with its reason: %s', async (name) => {
  await renderJobDetail(buildReviewedJob(2));

  await pressButton(/^Status/);

  expect(await screen.findByRole('radio', { name })).toBeDisabled();
});

it('starts a job by hand', async () => {
  await renderJobDetail(buildReviewedJob(0));

  await chooseStatus('In progress');

  expect(await findStatus('In progress')).toBeOnTheScreen();
});

it('offers to tick only the remaining steps that the member may tick', async () => {
  await renderJobDetail(buildReviewedJob(0));

  await chooseStatus('Complete');
  await pressButton('Mark 2 steps done');

  expect(await findStatus('In review')).toBeOnTheScreen();
});

it('reopens a complete job', async () => {
  await renderJobDetail(buildReviewedJob(3));

  await chooseStatus('In progress');
  await pressButton('Reopen job');

  expect(await screen.findByText('1 of 3 steps')).toBeOnTheScreen();
});

it('offers a request when the client has none open', async () => {
  await renderJobDetail(buildReviewedJob(1));

  await chooseStatus('Awaiting client');

  expect(await screen.findByLabelText('Question')).toBeOnTheScreen();
});

it('awaits a client who has an open request, and shows it', async () => {
  const job = buildReviewedJob(1);
  const server = createJobServer(job);
  const request = buildRequest({ clientId: job.clientId, question: 'Where is the W-2?' });
  server.on('GET /requests', () => buildPage([request]));
  await renderJobDetail(job, PREPARER, server);

  await chooseStatus('Awaiting client');

  expect(await findStatus('Awaiting client')).toBeOnTheScreen();
  expect(screen.getByText('Where is the W-2?')).toBeOnTheScreen();
});

it('cancels after a confirmation', async () => {
  await renderJobDetail(buildReviewedJob(1), ADMIN);

  await chooseStatus('Cancelled');
  await pressButton('Cancel job');

  expect(await findStatus('Cancelled')).toBeOnTheScreen();
});

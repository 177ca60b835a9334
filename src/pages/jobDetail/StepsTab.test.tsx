import { screen, waitFor } from '@testing-library/react-native';

import { ADMIN, NOW, REVIEWER } from '../../../test/factories';
import { installFakeTimers } from '../../../test/fakeTimers';
import { fillFields, pressButton, pressControl } from '../../../test/formActions';
import { buildReviewedJob, findStatus, renderJobDetail } from '../../../test/jobDetail';

const STEP_ROUTE = 'PATCH /jobs/:id/steps/:stepId';

function getStep(name) {
  return screen.getByRole('checkbox', { name });
}

installFakeTimers();

it('starts the job with the first tick', async () => {
  await renderJobDetail(buildReviewedJob(0));

  await pressControl('checkbox', 'Collect documents');

  expect(await findStatus('In progress')).toBeOnTheScreen();
  expect(getStep('Collect documents')).toBeChecked();
  expect(screen.getByText('1 of 3 steps')).toBeOnTheScreen();
});

it('undoes the first tick back to Not started', async () => {
  await renderJobDetail(buildReviewedJob(0));
  await pressControl('checkbox', 'Collect documents');

  await pressButton('Undo');

  expect(await findStatus('Not started')).toBeOnTheScreen();
  expect(getStep('Collect documents')).not.toBeChecked();
});

it('says to whom a tick sent the job for review', async () => {
  await renderJobDetail(buildReviewedJob(1));

  await pressControl('checkbox', 'Prepare return');

  expect(await screen.findByText('Sent to Maya for review')).toBeOnTheScreen();
});

it('locks the review step for an admin who is not the reviewer', async () => {
  await renderJobDetail(buildReviewedJob(2), ADMIN);

  expect(await screen.findByText('Only Maya can approve')).toBeOnTheScreen();
  expect(getStep('Review return')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('completes the job when the reviewer approves', async () => {
  await renderJobDetail(buildReviewedJob(2), REVIEWER);

  await pressButton('Approve');

  expect(await findStatus('Complete')).toBeOnTheScreen();
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

it('approves together with the open earlier steps in one write', async () => {
  const { server } = await renderJobDetail(buildReviewedJob(1), REVIEWER);

  await pressControl('checkbox', 'Review return');
  await pressButton('Mark 1 earlier step done and approve');

  expect(await findStatus('Complete')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.getRequests(STEP_ROUTE).map(({ body }) => body)).toEqual([
      { done: true, completeEarlierSteps: true },
    ]),
  );
});

it('warns that unticking clears a later sign-off', async () => {
  await renderJobDetail(buildReviewedJob(3));

  await pressControl('checkbox', 'Collect documents');
  expect(await screen.findByText(/Every sign-off after it is cleared/)).toBeOnTheScreen();
  await pressButton('Untick step');

  expect(await findStatus('In progress')).toBeOnTheScreen();
  expect(getStep('Review return')).not.toBeChecked();
});

it('shows a change request and its round on the review step', async () => {
  await renderJobDetail(buildReviewedJob(2), REVIEWER);

  await pressButton('Request changes');
  await fillFields({ 'What needs to change': 'Cost basis is missing.' });
  await pressButton('Send back');

  expect(await screen.findByText('Changes requested')).toBeOnTheScreen();
  expect(screen.getByText('Cost basis is missing.')).toBeOnTheScreen();
  expect(screen.getByText('Second round')).toBeOnTheScreen();
  expect(getStep('Prepare return')).not.toBeChecked();
});

describe('approval in the second round', () => {
  async function approveSecondRound() {
    const job = buildReviewedJob(2);
    Object.assign(job.steps[2], {
      changeRequestNote: 'Check the basis.',
      changeRequestCount: 1,
      changeRequestedBy: REVIEWER.uid,
      changeRequestedAt: NOW,
    });
    await renderJobDetail(job, REVIEWER);
    await pressButton('Approve');
  }

  it('hides the change request note', async () => {
    await approveSecondRound();

    expect(screen.queryByText('Check the basis.')).toBeNull();
  });

  it('shows the change request note again after Undo', async () => {
    await approveSecondRound();

    await pressButton('Undo');

    expect(await screen.findByText('Check the basis.')).toBeOnTheScreen();
  });
});

it('needs a note to request changes', async () => {
  await renderJobDetail(buildReviewedJob(2), REVIEWER);

  await pressButton('Request changes');
  await pressButton('Send back');

  expect(await screen.findByText('Say what needs to change.')).toBeOnTheScreen();
});

it('marks an offline tick as pending until it is sent', async () => {
  const { goOffline, goOnline } = await renderJobDetail(buildReviewedJob(0));
  await goOffline();

  await pressControl('checkbox', 'Collect documents');
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
  await goOnline();

  await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));
  expect(getStep('Collect documents')).toBeChecked();
});

it('takes back a refused tick and says why', async () => {
  const { server } = await renderJobDetail(buildReviewedJob(0));
  server.fail(STEP_ROUTE, 409, 'job_cancelled');

  await pressControl('checkbox', 'Collect documents');

  expect(await screen.findByText(/This job is cancelled/)).toBeOnTheScreen();
  expect(getStep('Collect documents')).not.toBeChecked();
});

it('disables the steps of a cancelled job', async () => {
  await renderJobDetail(buildReviewedJob(1, { status: 'cancelled' }));

  expect(await screen.findByRole('checkbox', { name: 'Prepare return' })).toBeDisabled();
});

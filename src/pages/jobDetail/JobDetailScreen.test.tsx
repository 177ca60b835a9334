import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/deferred';
import { ADMIN, buildPage, NOW, PREPARER } from '../../../test/factories';
import { FakeServerError } from '../../../test/fakeServer';
import { advanceTime, installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush } from '../../../test/flush';
import { fillFields, pressButton, pressControl } from '../../../test/formActions';
import {
  buildReviewedJob,
  createJobServer,
  findStatus,
  renderJobDetail,
} from '../../../test/jobDetail';
import { saveResponse } from '../../offline/responseCache';
import { api } from '../../services/base';

installFakeTimers();

describe('loading', () => {
  it('says that a deleted job is not found', async () => {
    const job = buildReviewedJob(0);
    const server = createJobServer(job);
    server.fail('GET /jobs/:id', 404, 'not_found');

    await renderJobDetail(job, PREPARER, server);

    expect(await screen.findByText('Not found.')).toBeOnTheScreen();
  });

  it('keeps showing a loaded job when a proxy answers 404', async () => {
    const { server, store } = await renderJobDetail(buildReviewedJob(0));
    server.fail('GET /jobs/:id', 404, 'unexpected_response');

    await actAndFlush(() => store.dispatch(api.util.invalidateTags(['Job'])));
    await act(() => advanceTime(100));

    expect(await findStatus('Not started')).toBeOnTheScreen();
  });

  it('does not carry an open form over to the job that a link opens', async () => {
    const { server, store, navigation } = await renderJobDetail(buildReviewedJob(0));
    const linkedJob = buildReviewedJob(1);
    server.on(`GET /jobs/${linkedJob.id}`, () => linkedJob);
    await actAndFlush(() => store.dispatch(saveResponse('getJob', linkedJob.id, linkedJob)));
    await pressButton('Log time');

    await actAndFlush(() => navigation.navigate('JobDetail', { jobId: linkedJob.id }));

    expect(screen.queryByLabelText('Time worked')).toBeNull();
  });

  it('retries a failed load', async () => {
    const job = buildReviewedJob(0);
    const server = createJobServer(job);
    server.fail('GET /jobs/:id', 500, 'internal_error');
    await renderJobDetail(job, PREPARER, server);

    server.on('GET /jobs/:id', () => job);
    await pressButton('Retry');

    expect(await findStatus('Not started')).toBeOnTheScreen();
  });

  it("shows a colleague's change as it arrives", async () => {
    const job = buildReviewedJob(0);
    const { socket } = await renderJobDetail(job);

    await act(async () => socket.emit('job.updated', { ...job, status: 'inProgress', version: 2 }));

    expect(await findStatus('In progress')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it.each([
    [{ dueDate: '2027-04-15' }, 'Due: Thu, Apr 15, in 36 days'],
    [{ dueDate: '2027-03-10' }, 'Due: Wed, Mar 10, Today'],
    [{ dueDate: '2027-03-09' }, 'Due: Tue, Mar 9, 1 day overdue'],
    [
      { dueDate: '2027-10-15', originalDueDate: '2027-04-15' },
      'Due: Fri, Oct 15, Extended from Apr 15',
    ],
  ])('describes the due date of %j', async (fields, name) => {
    await renderJobDetail(buildReviewedJob(1, fields));

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the logged time against the budget', async () => {
    await renderJobDetail(buildReviewedJob(1, { budgetMinutes: 240, loggedMinutes: 285 }));

    expect(await screen.findByText('4h 45m of 4h')).toBeOnTheScreen();
  });

  it('sends only the changed due date', async () => {
    const { server } = await renderJobDetail(buildReviewedJob(1));

    await pressButton(/^Due/);
    await fillFields({ 'Date picker': '2027-05-03' });

    expect(await screen.findByText('Mon, May 3')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRequests('PATCH /jobs/:id')[0].body).toEqual({ dueDate: '2027-05-03' }),
    );
  });

  it('reassigns the job in place', async () => {
    await renderJobDetail(buildReviewedJob(1));

    await pressButton(/^Assignee/);
    await pressControl('radio', 'Dan Okafor');

    expect(await screen.findByRole('button', { name: 'Assignee: Dan Okafor' })).toBeOnTheScreen();
  });

  it('does not let staff assign the job to its reviewer', async () => {
    await renderJobDetail(buildReviewedJob(1));

    await pressButton(/^Assignee/);

    expect(await screen.findByRole('radio', { name: /^Maya Chen, Only an admin/ })).toBeDisabled();
  });

  it('tells the assignee why the reviewer of a started job is fixed', async () => {
    await renderJobDetail(buildReviewedJob(1));

    await pressButton(/^Reviewer/);

    expect(await screen.findByText(/only an admin or the reviewer/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('menu', () => {
  it('offers staff neither Cancel nor Delete', async () => {
    await renderJobDetail(buildReviewedJob(1));

    await pressButton('Job actions');

    expect(await screen.findByRole('button', { name: 'Edit job' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /(Cancel|Delete) job/ })).toBeNull();
  });

  it('reopens a complete job', async () => {
    await renderJobDetail(buildReviewedJob(3));

    await pressButton('Job actions');
    await pressButton('Reopen job');
    await pressButton('Reopen job');

    expect(await findStatus('In progress')).toBeOnTheScreen();
  });

  it('names the hours that a deletion loses', async () => {
    await renderJobDetail(buildReviewedJob(1, { loggedMinutes: 190 }), ADMIN);
    await pressButton('Job actions');

    await pressButton('Delete job');

    expect(await screen.findByText(/3h 10m of logged time/)).toBeOnTheScreen();
  });

  it('leaves the screen after a deletion', async () => {
    const { server, getCurrentRoute } = await renderJobDetail(buildReviewedJob(1), ADMIN);
    server.on('DELETE /jobs/:id', () => undefined);
    await pressButton('Job actions');
    await pressButton('Delete job');

    await pressButton('Delete job');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it('disables deletion offline', async () => {
    const { goOffline } = await renderJobDetail(buildReviewedJob(1), ADMIN);
    await goOffline();

    await pressButton('Job actions');
    await pressButton('Delete job');

    expect(await screen.findByRole('button', { name: 'Delete job' })).toBeDisabled();
  });
});

describe('notes and activity', () => {
  async function submitNote(text) {
    await pressControl('tab', 'Notes');
    await pressButton('Add note');
    await fillFields({ Note: text });
    await pressButton('Save note');
  }

  it('shows an offline note at once', async () => {
    const { goOffline } = await renderJobDetail(buildReviewedJob(1));
    await goOffline();

    await submitNote('Called about the K-1.');

    expect(await screen.findByText('Called about the K-1.')).toBeOnTheScreen();
  });

  it('keeps the draft of a note that holds a full tax ID', async () => {
    const { server } = await renderJobDetail(buildReviewedJob(1));

    await submitNote('SSN is 123-45-6789');

    expect(await screen.findByText(/last 4 digits/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('SSN is 123-45-6789');
    expect(server.getRequests('POST /jobs/:id/notes')).toEqual([]);
  });

  it('keeps a note and shows its refusal when Close is pressed during the save', async () => {
    const { server } = await renderJobDetail(buildReviewedJob(1));
    const refusal = createDeferred<FakeServerError>();
    server.on('POST /jobs/:id/notes', async () => Promise.reject(await refusal.promise));
    await submitNote('Called about the K-1.');

    await pressButton('Close');
    await actAndFlush(() => refusal.resolve(new FakeServerError(404, 'not_found')));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Called about the K-1.');
    expect(screen.getByText('Not found. It may have been deleted.')).toBeOnTheScreen();
  });

  it('lists activity as sentences', async () => {
    const { server } = await renderJobDetail(buildReviewedJob(1));
    const details = { type: 'assigneeChanged', previous: ADMIN.uid, current: PREPARER.uid };
    server.on('GET /jobs/:id/activity', () =>
      buildPage([{ sequenceNumber: 1, actorName: 'Maya Chen', details, createdAt: NOW }]),
    );

    await pressControl('tab', 'Activity');

    expect(
      await screen.findByText('Maya Chen changed the assignee from Dan Okafor to Sam Patel'),
    ).toBeOnTheScreen();
  });
});

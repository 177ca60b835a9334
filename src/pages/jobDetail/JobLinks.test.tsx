import { screen } from '@testing-library/react-native';

import { PREPARER } from '../../../test/factories';
import { installFakeTimers } from '../../../test/fakeTimers';
import { buildReviewedJob, createJobServer, renderJobDetail } from '../../../test/jobDetail';
import { buildThread } from '../../../test/messageFactories';

installFakeTimers();

it('shows the unread count of each thread', async () => {
  const job = buildReviewedJob(1);
  const server = createJobServer(job);
  server.on('GET /threads/:id', ({ params: { id } }) =>
    buildThread({ id, unreadCount: id === job.clientThreadId ? 2 : 0 }),
  );

  await renderJobDetail(job, PREPARER, server);

  expect(await screen.findByRole('button', { name: 'Client thread, 2 unread' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Team thread' })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { buildJob } from '../../test/factories';
import { actAndFlush } from '../../test/flush';
import { renderScreen } from '../../test/render';
import { showToast } from '../components/toast';
import { updateJob } from '../offline/jobs/jobWrites';
import { enqueueWrite } from '../offline/queueThunks';

const renderEmptyScreen = () => renderScreen(() => null);

it('hides an Undo toast when the screen changes', async () => {
  const { navigation } = await renderEmptyScreen();
  act(() => showToast('Step done', { onUndo: jest.fn() }));

  await actAndFlush(() => navigation.goBack());

  expect(screen.queryByText('Step done')).toBeNull();
});

it('keeps a toast without Undo when the screen changes', async () => {
  const { navigation } = await renderEmptyScreen();
  act(() => showToast('Job saved'));

  await actAndFlush(() => navigation.goBack());

  expect(screen.getByText('Job saved')).toBeOnTheScreen();
});

it('hides an Undo toast when the server refuses a write', async () => {
  const { server, store } = await renderEmptyScreen();
  server.fail('PATCH /jobs/:id', 409, 'job_cancelled');
  act(() => showToast('Due date changed', { onUndo: jest.fn() }));

  const payload = { job: buildJob(), changes: { dueDate: '2027-05-03' } };
  await actAndFlush(() => store.dispatch(enqueueWrite(updateJob, payload)));

  expect(screen.queryByText('Due date changed')).toBeNull();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildJob } from '../../../test/factories';
import { actAndFlush, flushPromises } from '../../../test/flush';
import { renderScreen } from '../../../test/render';
import { createTestStore } from '../../../test/testStore';
import { Screen } from '../../components/Screen';
import { addJobNote } from '../../offline/jobs/jobWrites';
import { enqueueWrite } from '../../offline/queueThunks';
import { NotSavedNotice } from './NotSavedNotice';
import { NotSavedScreen } from './NotSavedScreen';

const job = buildJob();
const note = { job, id: 'note-id', body: 'Ask about the van' };

function JobScreen() {
  return (
    <Screen title="Job">
      <NotSavedNotice itemId={job.id} />
    </Screen>
  );
}

async function createAppWithRefusedNote() {
  const app = await createTestStore();
  app.server.fail('POST /jobs/:id/notes', 404, 'not_found');
  await app.store.dispatch(enqueueWrite(addJobNote, note));
  await flushPromises();
  return app;
}

it('lists a refused write with its job, its text and the reason', async () => {
  await renderScreen(NotSavedScreen, { app: await createAppWithRefusedNote() });

  expect(screen.getByText('Harbor Light Bakery · 2026 Business return')).toBeVisible();
  expect(screen.getByText('Ask about the van')).toBeVisible();
  expect(screen.getByText('Not found. It may have been deleted.')).toBeVisible();
});

it('sends the write again on Retry', async () => {
  const { server } = await renderScreen(NotSavedScreen, { app: await createAppWithRefusedNote() });
  server.on('POST /jobs/:id/notes', ({ body }) => ({ ...body, job }));

  await actAndFlush(() => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

  expect(screen.getByText('Every change you made has been saved.')).toBeVisible();
  expect(server.getRequests('POST /jobs/:id/notes')).toHaveLength(2);
});

it('discards the write after a confirmation', async () => {
  const { store } = await renderScreen(NotSavedScreen, { app: await createAppWithRefusedNote() });

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await actAndFlush(() => fireEvent.press(screen.getByRole('button', { name: 'Discard change' })));

  expect(store.getState().writeQueue.entries).toEqual([]);
});

it('shows a refused write beside its item', async () => {
  await renderScreen(JobScreen, { app: await createAppWithRefusedNote() });

  expect(screen.getByText('Add a note')).toBeVisible();
  expect(screen.getByText('Not saved')).toBeVisible();
});

it('folds further refused writes of an item until they are asked for', async () => {
  const app = await createAppWithRefusedNote();
  await app.store.dispatch(enqueueWrite(addJobNote, { job, id: 'other-id', body: 'Second note' }));
  await renderScreen(JobScreen, { app });
  expect(screen.queryByText('Second note')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more' }));

  expect(screen.getByText('Second note')).toBeVisible();
});

it('opens the list from the banner', async () => {
  const { getCurrentRoute } = await renderScreen(JobScreen, {
    app: await createAppWithRefusedNote(),
  });

  await actAndFlush(() =>
    fireEvent.press(screen.getByRole('button', { name: '1 change not saved' })),
  );

  expect(getCurrentRoute()?.name).toBe('NotSaved');
});

it('shows the Offline banner with the number of pending writes', async () => {
  const { store, goOffline } = await renderScreen(JobScreen);

  await goOffline();
  await actAndFlush(() => store.dispatch(enqueueWrite(addJobNote, note)));

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('1 change waiting to send')).toBeVisible();
});

it('reports a storage failure', async () => {
  const { store, storage } = await renderScreen(JobScreen);
  storage.isFull = true;

  await actAndFlush(() => store.dispatch(enqueueWrite(addJobNote, note)).catch(() => undefined));

  expect(screen.getByText('Can’t save on this phone')).toBeVisible();
});

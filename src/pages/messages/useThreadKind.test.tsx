import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../test/fakeServer';
import { installFakeTimers } from '../../../test/fakeTimers';
import { actAndFlush } from '../../../test/flush';
import { pressControl } from '../../../test/formActions';
import { renderApp } from '../../../test/render';
import { api } from '../../services/base';

installFakeTimers();

async function openMessages(internal: number, client: number) {
  const server = createFakeServer();
  const { store } = await renderApp({ server });

  async function setUnreadCounts(internal: number, client: number) {
    const total = internal + client;
    server.on('GET /threads/unread-counts', () => ({ internal, client, total }));
    await actAndFlush(() => store.dispatch(api.util.invalidateTags(['Thread'])));
    await screen.findByRole('tab', { name: `Messages, ${total} unread` });
  }

  await setUnreadCounts(internal, client);
  await pressControl('tab', /^Messages/);
  return { setUnreadCounts };
}

function getInternalTab() {
  return screen.getByRole('tab', { name: /^Internal/ });
}

it('opens on the only list with unread messages', async () => {
  await openMessages(0, 2);

  expect(getInternalTab()).not.toBeSelected();
});

it('opens on the last list when both have unread messages', async () => {
  await openMessages(1, 2);

  expect(getInternalTab()).toBeSelected();
});

it('keeps the list while the tab is open', async () => {
  const { setUnreadCounts } = await openMessages(1, 2);

  await setUnreadCounts(0, 2);

  expect(getInternalTab()).toBeSelected();
});

it('changes the list when the tab is opened again', async () => {
  const { setUnreadCounts } = await openMessages(1, 2);
  await setUnreadCounts(0, 2);
  await pressControl('tab', 'More');

  await pressControl('tab', /^Messages/);

  expect(getInternalTab()).not.toBeSelected();
});

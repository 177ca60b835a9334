import { screen } from '@testing-library/react-native';

import { REVIEWER } from '../../../test/factories';
import { FakeServerError } from '../../../test/fakeServer';
import { pressButton, selectDate } from '../../../test/formActions';
import { createPlanningServer } from '../../../test/planning';
import { renderScreen } from '../../../test/render';
import { BulkActionSheet } from './BulkActionSheet';

const ROUTE = 'POST /jobs/bulk/update';
const SKIPPED = [
  {
    jobId: 'job',
    title: '2026 Individual return',
    clientName: 'Elena Vasquez',
    code: 'already_extended',
  },
];

async function openSheet(updatedCount = 2) {
  const server = createPlanningServer();
  server.on(ROUTE, () => ({ updatedCount, scheduleCount: 0, skipped: SKIPPED }));
  const onApplied = jest.fn();
  const app = await renderScreen(
    () => (
      <BulkActionSheet
        visible
        selection={{ filters: { taxYear: 2026 } }}
        jobCount={3}
        onClose={jest.fn()}
        onApplied={onApplied}
      />
    ),
    { server },
  );
  return {
    ...app,
    onApplied,
    getWrites: () => server.getRequests(ROUTE).filter(({ body }) => !body.dryRun),
  };
}

it('shows the count before it changes anything', async () => {
  const { getWrites } = await openSheet();

  await pressButton('File extension');

  expect(await screen.findByText('2 jobs will be extended')).toBeOnTheScreen();
  expect(getWrites()).toEqual([]);
});

it('names the skipped jobs and the reason after applying', async () => {
  await openSheet();
  await pressButton('File extension');

  await pressButton('Extend 2 jobs');

  await screen.findByText('2 jobs extended');
  expect(screen.getByText('Already extended')).toBeOnTheScreen();
  expect(screen.getByText('Elena Vasquez · 2026 Individual return')).toBeOnTheScreen();
});

it('calls onApplied when the result is dismissed', async () => {
  const { onApplied } = await openSheet();
  await pressButton('File extension');
  await pressButton('Extend 2 jobs');

  await pressButton('Done');

  expect(onApplied).toHaveBeenCalledTimes(1);
});

it.each([
  ['Reassign', { action: 'reassign', assigneeUid: REVIEWER.uid }],
  ['Change reviewer', { action: 'changeReviewer', reviewerUid: REVIEWER.uid }],
])('sends the filters and the chosen member for %s', async (action, change) => {
  const { getWrites } = await openSheet();

  await pressButton(action);
  await pressButton('Maya Chen');
  await pressButton(/ 2 jobs$/);

  await screen.findByRole('button', { name: 'Done' });
  expect(getWrites().map(({ body }) => body)).toEqual([
    { filters: { taxYear: 2026 }, change, expectedCount: 2 },
  ]);
});

it('sends the chosen due date', async () => {
  const { getWrites } = await openSheet();

  await pressButton('Change due date');
  await selectDate('New due date', '2027-05-03');
  await pressButton('Continue');
  await pressButton('Move 2 jobs');

  await screen.findByText('2 jobs moved');
  expect(getWrites()[0]?.body.change).toEqual({ action: 'changeDueDate', dueDate: '2027-05-03' });
});

it('retries with the same idempotency key', async () => {
  const { server, getWrites } = await openSheet();
  await pressButton('File extension');
  await screen.findByText('2 jobs will be extended');
  server.fail(ROUTE, 500, 'internal_error');
  await pressButton('Extend 2 jobs');
  await screen.findByText(/The server ran into a problem/);
  server.on(ROUTE, () => ({ updatedCount: 2, scheduleCount: 0, skipped: [] }));

  await pressButton('Extend 2 jobs');

  await screen.findByText('2 jobs extended');
  const [firstKey, secondKey] = getWrites().map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

it('shows the new count when it changed after the dry run', async () => {
  const { server } = await openSheet();
  await pressButton('File extension');
  await screen.findByText('2 jobs will be extended');
  server.on(ROUTE, ({ body }) => {
    if (!body.dryRun) throw new FakeServerError(409, 'count_changed');
    return { updatedCount: 5, scheduleCount: 0, skipped: [] };
  });

  await pressButton('Extend 2 jobs');

  expect(await screen.findByRole('button', { name: 'Extend 5 jobs' })).toBeOnTheScreen();
  expect(screen.getByText(/The count changed/)).toBeOnTheScreen();
});

it('cannot be confirmed when every job would be skipped', async () => {
  await openSheet(0);

  await pressButton('File extension');

  await screen.findByText('0 jobs will be extended');
  expect(screen.getByRole('button', { name: 'Extend' })).toBeDisabled();
});

it('disables the actions offline', async () => {
  const { goOffline } = await openSheet();

  await goOffline();

  expect(screen.getByRole('button', { name: /^Reassign.*offline/ })).toBeDisabled();
});

it('warns before one person becomes both assignee and reviewer', async () => {
  const { server } = await openSheet();
  server.on(ROUTE, () => ({ updatedCount: 3, scheduleCount: 0, selfReviewCount: 2, skipped: [] }));

  await pressButton('Reassign');
  await pressButton(REVIEWER.displayName);

  expect(
    await screen.findByText('One person will both prepare and review 2 jobs.'),
  ).toBeOnTheScreen();
});

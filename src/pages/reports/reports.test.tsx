import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildPage } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { ReportsScreen } from './ReportsScreen';
import { WorkloadScreen } from './WorkloadScreen';

const member = buildMember({ role: 'admin' });
const sam = { uid: 'sam', displayName: 'Sam Patel', active: true };
const workload = {
  ...sam,
  openCount: 9,
  dueSoonCount: 4,
  overdueCount: 2,
  waitingForReviewCount: 1,
  remainingBudgetMinutes: 150,
};

function createServer() {
  const server = createFakeServer();
  server.on('GET /jobs', () => ({ ...buildPage([]), totalCount: 0, audience: 'staff' }));
  server.on('GET /reports/jobs', () => ({
    byStatus: [{ status: 'inReview', count: 14 }],
    overdueByAssignee: [{ ...sam, count: 5 }],
  }));
  server.on('GET /reports/hours', ({ query }) => {
    const [minutes, hours] = query.month === '2027-03' ? [135, 2.3] : [60, 1];
    return { items: [{ ...sam, minutes, hours }], totalHours: hours };
  });
  server.on('GET /reports/workload', () => ({ items: [workload] }));
  return server;
}

describe('Reports', () => {
  it('starts on the hours of this month', async () => {
    await renderScreen(ReportsScreen, { server: createServer(), member });

    expect(await screen.findByLabelText('Sam Patel, 2.3')).toBeOnTheScreen();
  });

  it('steps to the previous month', async () => {
    await renderScreen(ReportsScreen, { server: createServer(), member });

    fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

    expect(await screen.findByLabelText('Sam Patel, 1.0')).toBeOnTheScreen();
  });

  it.each([
    ['In review, 14 jobs', { status: ['inReview'] }],
    ['Sam Patel, 5', { overdue: true, assigneeUid: 'sam' }],
  ])('opens the list behind "%s"', async (name, expectedFilters) => {
    const app = await renderScreen(ReportsScreen, { server: createServer(), member });

    fireEvent.press(await screen.findByRole('button', { name }));

    await screen.findByText('All clear');
    expect(app.getCurrentRoute().params.filters).toEqual(expectedFilters);
  });

  it('offers Retry when the report fails to load', async () => {
    const server = createServer();
    server.fail('GET /reports/jobs', 500, 'internal_error');

    await renderScreen(ReportsScreen, { server, member });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('Workload', () => {
  it('shows the remaining budget', async () => {
    await renderScreen(WorkloadScreen, { server: createServer(), member });

    expect(await screen.findByText('2h 30m of budget left')).toBeOnTheScreen();
  });

  it('names no duration for work without a budget', async () => {
    const server = createServer();
    server.on('GET /reports/workload', () => ({
      items: [{ ...workload, remainingBudgetMinutes: 0 }],
    }));

    await renderScreen(WorkloadScreen, { server, member });

    expect(await screen.findByText('No budgeted time ahead')).toBeOnTheScreen();
  });

  it('opens the jobs that a person has due soon', async () => {
    const app = await renderScreen(WorkloadScreen, { server: createServer(), member });

    fireEvent.press(await screen.findByRole('button', { name: 'Sam Patel, Due soon, 4' }));

    await screen.findByText('All clear');
    expect(app.getCurrentRoute().params.filters).toEqual({
      open: true,
      assigneeUid: 'sam',
      dueFrom: '2027-03-10',
      dueTo: '2027-03-17',
    });
  });
});

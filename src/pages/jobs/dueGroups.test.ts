import { buildJob, TODAY } from '../../../test/factories';
import type { JobFilters } from '../../api/types';
import { canMatchClosedJobs, groupJobsByDueDate } from './dueGroups';

function getHeaders(dueDates: string[], filters: JobFilters, hasNextPage = false) {
  const jobs = dueDates.map((dueDate) => buildJob({ dueDate }));
  const options = { today: TODAY, canHoldClosedJobs: canMatchClosedJobs(filters), hasNextPage };
  return groupJobsByDueDate(jobs, options).flatMap((item) =>
    item.type === 'header' ? [item.title] : [],
  );
}

it('groups open jobs by urgency, then by month', () => {
  const dueDates = ['2027-03-09', TODAY, '2027-03-17', '2027-03-18', '2027-04-15'];

  expect(getHeaders(dueDates, { open: true })).toEqual([
    'Overdue · 1',
    'Next 7 days · 2',
    'Later this month · 1',
    'April 2027 · 1',
  ]);
});

it('groups by month when the list can hold closed jobs', () => {
  expect(getHeaders(['2027-02-01', '2027-03-09'], { status: ['complete'] })).toEqual([
    'February 2027 · 1',
    'March 2027 · 1',
  ]);
});

it('omits the count of a group that the next page may extend', () => {
  expect(getHeaders(['2027-03-09', '2027-04-15'], { open: true }, true)).toEqual([
    'Overdue · 1',
    'April 2027',
  ]);
});

import { buildFirm } from '../../test/factories';
import { getFirmDate } from './firmClock';
import { isJobOverdue } from './jobDates';

it.each([
  ['2027-04-16T03:30:00Z', false],
  ['2027-04-16T06:59:59Z', false],
  ['2027-04-16T07:00:00Z', true],
])('at %s, a Los Angeles job due on April 15 has overdue = %s', (now, expected) => {
  const firm = buildFirm({ utcOffsetMinutes: -420, nextOffsetChange: null });
  const job = { status: 'inProgress', dueDate: '2027-04-15' };

  expect(isJobOverdue(job, getFirmDate(firm, Date.parse(now)))).toBe(expected);
});

it('is still March 31 in New York at 02:00 UTC on April 1', () => {
  const firm = buildFirm({ utcOffsetMinutes: -240, nextOffsetChange: null });

  expect(getFirmDate(firm, Date.parse('2027-04-01T02:00:00Z'))).toBe('2027-03-31');
});

it('uses the next offset once daylight saving time has begun', () => {
  expect(getFirmDate(buildFirm(), Date.parse('2027-03-13T05:30:00Z'))).toBe('2027-03-12');
  expect(getFirmDate(buildFirm(), Date.parse('2027-03-16T05:30:00Z'))).toBe('2027-03-16');
});

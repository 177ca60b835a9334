import {
  addDays,
  addMonths,
  formatDate,
  formatRelativeDate,
  formatShortTimestamp,
  getMonthRange,
  getWeekStart,
} from './calendarDate';

it('shows a due date as the same day on a device behind UTC', () => {
  expect(new Date('2027-04-15').getDate()).toBe(14);
  expect(formatDate('2027-04-15')).toBe('Apr 15, 2027');
});

it('leaves out the year only when it is the current one', () => {
  expect(formatDate('2027-04-15', '2027-01-01')).toBe('Apr 15');
  expect(formatDate('2027-04-15', '2026-12-31')).toBe('Apr 15, 2027');
});

it('adds days across a daylight saving change', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  expect(addDays('2027-11-08', -2)).toBe('2027-11-06');
});

it('adds months across a year end', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});

it.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-12', 'Mar 12'],
])('formats %s relative to March 10 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-10')).toBe(expected);
});

it.each([
  ['2027-03-10T15:41:00.123456Z', '9:41 AM'],
  ['2027-03-10T05:00:00Z', 'Yesterday'],
  ['2027-03-05T18:00:00Z', 'Fri'],
  ['2027-03-03T18:00:00Z', 'Mar 3'],
])("formats the instant %s in the device's zone as %s", (instant, expected) => {
  expect(formatShortTimestamp(instant, '2027-03-10')).toBe(expected);
});

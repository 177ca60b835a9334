import { getDefaultTaxPeriod, listTaxYears } from './taxPeriods';

it.each([
  ['individualReturn', null, '2027-03-10', 2026, null],
  ['payroll', 'W-2', '2027-01-10', 2026, null],
  ['bookkeeping', null, '2027-03-10', 2027, null],
  ['payroll', '941', '2027-03-31', 2026, 4],
  ['payroll', '941', '2027-04-01', 2027, 1],
] as const)(
  'defaults %s with form %s on %s to %s, quarter %s',
  (jobType, taxForm, today, taxYear, quarter) => {
    expect(getDefaultTaxPeriod(jobType, taxForm, today)).toEqual({ taxYear, quarter });
  },
);

it('lists tax years from next year back to 2000', () => {
  const years = listTaxYears('2027-03-10');

  expect([years[0], years.at(-1)]).toEqual([2028, 2000]);
});

import { buildJob } from '../../../test/factories';
import { getJobHeadings } from './jobHeadings';

it('does not repeat a type and year that the title names', () => {
  const job = buildJob({ title: 'March 2027 bookkeeping', jobType: 'bookkeeping', taxYear: 2027 });

  expect(getJobHeadings(job).subheading).toBe('March 2027 bookkeeping');
});

it('adds the type and year to a title that lacks them', () => {
  const job = buildJob({ title: 'CP2000 notice', jobType: 'advisory', taxYear: 2025 });

  expect(getJobHeadings(job).subheading).toBe('CP2000 notice · 2025 Advisory');
});

it('adds only the year for the type Other', () => {
  const job = buildJob({ title: 'Sales tax notice', jobType: 'other', taxYear: 2027 });

  expect(getJobHeadings(job).subheading).toBe('Sales tax notice · 2027');
});

it('heads a job without a client with its title', () => {
  const job = buildJob({ clientName: null, title: 'Renew the license', taxYear: 2027 });

  expect(getJobHeadings(job)).toEqual({
    heading: 'Renew the license',
    subheading: 'Firm’s own work · 2027',
  });
});

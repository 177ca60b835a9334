import type { Job } from '../../api/types';
import { JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';

/** Returns a row's two lines, which together name the client, the job, its type and its year. */
export function getJobHeadings({ clientName, title, jobType, taxYear }: Job): {
  heading: string;
  subheading: string;
} {
  if (clientName === null) return { heading: title, subheading: `Firm’s own work · ${taxYear}` };
  const missingTerms = [String(taxYear), JOB_TYPE_APPEARANCE[jobType].label].filter(
    (term) => !title.toLowerCase().includes(term.toLowerCase()),
  );
  return {
    heading: clientName,
    subheading: [title, missingTerms.join(' ')].filter(Boolean).join(' · '),
  };
}

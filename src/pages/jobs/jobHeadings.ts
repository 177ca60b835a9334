import type { Job } from '../../api/types';
import { FIRM_WORK_LABEL, JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';

/** Returns a row's two lines, which together name the client, the job, its type and its year. */
export function getJobHeadings({ clientName, title, jobType, taxYear }: Job): {
  heading: string;
  subheading: string;
} {
  if (clientName === null) return { heading: title, subheading: `${FIRM_WORK_LABEL} · ${taxYear}` };
  const typeLabels = jobType === 'other' ? [] : [JOB_TYPE_APPEARANCE[jobType].label];
  const missingTerms = [String(taxYear), ...typeLabels].filter(
    (term) => !title.toLowerCase().includes(term.toLowerCase()),
  );
  return {
    heading: clientName,
    subheading: [title, missingTerms.join(' ')].filter(Boolean).join(' · '),
  };
}

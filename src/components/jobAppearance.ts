import type { JobStatus, JobType, Schemas } from '../api/types';
import type { Tone } from '../theme/theme';
import {
  Book1,
  Briefcase,
  Buildings,
  Clock,
  CloseCircle,
  Eye,
  type Icon,
  MessageQuestion,
  Moneys,
  Play,
  PresentionChart,
  TickCircle,
  User,
} from './icons';

/** Replaces the client's name on a job that has no client. */
export const FIRM_WORK_LABEL = 'Firm’s own work';

export const JOB_STATUSES: JobStatus[] = [
  'notStarted',
  'inProgress',
  'awaitingClient',
  'inReview',
  'complete',
  'cancelled',
];
const JOB_TYPES: JobType[] = [
  'individualReturn',
  'businessReturn',
  'bookkeeping',
  'payroll',
  'advisory',
  'other',
];
const TAX_FORMS: Schemas['TaxForm'][] = [
  '1040',
  '1065',
  '1120-S',
  '1120',
  '1041',
  '990',
  '941',
  '940',
  'W-2',
  '1099-NEC',
];

export const JOB_STATUS_APPEARANCE: Record<JobStatus, { label: string; tone: Tone; icon: Icon }> = {
  notStarted: { label: 'Not started', tone: 'neutral', icon: Clock },
  inProgress: { label: 'In progress', tone: 'accent', icon: Play },
  awaitingClient: { label: 'Awaiting client', tone: 'waiting', icon: MessageQuestion },
  inReview: { label: 'In review', tone: 'info', icon: Eye },
  complete: { label: 'Complete', tone: 'success', icon: TickCircle },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: CloseCircle },
};

export const JOB_TYPE_APPEARANCE: Record<JobType, { label: string; icon: Icon }> = {
  individualReturn: { label: 'Individual return', icon: User },
  businessReturn: { label: 'Business return', icon: Buildings },
  bookkeeping: { label: 'Bookkeeping', icon: Book1 },
  payroll: { label: 'Payroll', icon: Moneys },
  advisory: { label: 'Advisory', icon: PresentionChart },
  other: { label: 'Other', icon: Briefcase },
};

export const JOB_TYPE_OPTIONS = JOB_TYPES.map((value) => ({
  value,
  ...JOB_TYPE_APPEARANCE[value],
}));

const TAX_FORM_OPTIONS = TAX_FORMS.map((value) => ({ value, label: `Form ${value}` }));

export const OPTIONAL_TAX_FORM_OPTIONS = [{ value: null, label: 'None' }, ...TAX_FORM_OPTIONS];

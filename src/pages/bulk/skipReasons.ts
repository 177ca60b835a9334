import { describeErrorCode } from '../../api/errorWording';
import type { SkippedItem } from '../../services/bulk';

export interface SkipGroup {
  reason: string;
  names: string[];
}

const REASON_BY_CODE: Record<string, string> = {
  already_exists: 'Already has this job',
  recurring: 'A recurring job will create it',
  client_archived: 'The client is archived',
  not_found: 'Deleted in the meantime',
  job_closed: 'Complete or cancelled',
  unchanged: 'Already set that way',
  self_review: 'Would be reviewed by its own assignee',
  reviewer_locked: 'Started, so only its reviewer or an admin can change this',
  already_extended: 'Already extended',
  not_extendable: 'Not a return that can be extended',
  no_extended_deadline: 'No automatic extension, so extend it from the job',
  extension_not_later: 'Already due on or after the extended deadline',
};

function getName(item: SkippedItem): string {
  const parts = [item.clientName, 'title' in item && item.title].filter(Boolean);
  return parts.join(' · ') || 'No longer there';
}

export function groupByReason(skipped: SkippedItem[]): SkipGroup[] {
  const codes = new Set(skipped.map((item) => item.code));
  return [...codes].map((code) => ({
    reason: REASON_BY_CODE[code] ?? describeErrorCode(code),
    names: skipped.filter((item) => item.code === code).map(getName),
  }));
}

/** The form values that say what work a new job is, and how each choice fills in the others. */

import type { Client, JobType } from '../../api/types';
import { JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { getDefaultTaxPeriod, type TaxForm, type TaxPeriod } from '../../domain/taxPeriods';
import { MAX_SCHEDULE_NAME_LENGTH } from '../../services/schedules';
import type { Template } from '../../services/templates';

export interface WorkValues extends TaxPeriod {
  jobType: JobType;
  templateId: string | null;
  taxForm: TaxForm | null;
  steps: Template['steps'];
  budgetMinutes: number | null;
  /** A tax year that the user chose is not replaced by a default. */
  isTaxYearChosen: boolean;
}

export function getReturnType(clientKind: Client['kind']): JobType {
  return clientKind === 'business' ? 'businessReturn' : 'individualReturn';
}

/** Returns the template of `jobType` only when the firm has exactly one, so it is never a guess. */
export function findOnlyTemplate(templates: Template[], jobType: JobType): Template | undefined {
  const candidates = templates.filter((template) => template.jobType === jobType);
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function buildWorkValues(
  jobType: JobType,
  template: Template | undefined,
  today: string,
  previous?: WorkValues,
): WorkValues {
  const taxForm = template?.taxForm ?? null;
  const { taxYear, quarter } = getDefaultTaxPeriod(jobType, taxForm, today);
  return {
    jobType,
    templateId: template?.id ?? null,
    taxForm,
    steps: template?.steps ?? [],
    budgetMinutes: template?.budgetMinutes ?? null,
    taxYear: previous?.isTaxYearChosen ? previous.taxYear : taxYear,
    quarter,
    isTaxYearChosen: previous?.isTaxYearChosen ?? false,
  };
}

/** `2026 Individual return`, `2027 Q1 Payroll`. Work of type Other takes its template's name. */
export function buildDefaultTitle(values: WorkValues, templates: Template[]): string {
  const period = values.quarter ? `${values.taxYear} Q${values.quarter}` : values.taxYear;
  return `${period} ${getOtherWorkName(values, templates) ?? JOB_TYPE_APPEARANCE[values.jobType].label}`;
}

export function getOtherWorkName(values: WorkValues, templates: Template[]): string | undefined {
  if (values.jobType !== 'other') return undefined;
  const name = templates.find(({ id }) => id === values.templateId)?.name;
  return name && Array.from(name).slice(0, MAX_SCHEDULE_NAME_LENGTH).join('');
}

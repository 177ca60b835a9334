import type { components } from '../api/schema';
import { addMonths, formatMonth, getMonth, getYear } from './calendarDate';

type JobType = components['schemas']['JobType'];
export type TaxForm = components['schemas']['TaxForm'];

export interface TaxPeriod {
  taxYear: number;
  /** Set for Form 941 only. */
  quarter: number | null;
}

export const CALENDAR_YEAR_END_MONTH = 12;
const FIRST_TAX_YEAR = 2000;
const CALENDAR_YEAR_FORMS: TaxForm[] = ['941', '940', 'W-2', '1099-NEC'];

export function isReturn(jobType: JobType): boolean {
  return jobType === 'individualReturn' || jobType === 'businessReturn';
}

/** A filing covers the period that ended last; other work belongs to the current year. */
export function getDefaultTaxPeriod(
  jobType: JobType,
  taxForm: TaxForm | null,
  today: string,
): TaxPeriod {
  if (taxForm === '941') {
    const month = addMonths(getMonth(today), -3);
    return { taxYear: Number(month.slice(0, 4)), quarter: Math.ceil(Number(month.slice(5)) / 3) };
  }
  const isFiling = taxForm !== null || isReturn(jobType);
  return { taxYear: getYear(today) - (isFiling ? 1 : 0), quarter: null };
}

/** Returns every tax year that a job may have, newest first. */
export function listTaxYears(today: string): number[] {
  const lastYear = getYear(today) + 1;
  return Array.from({ length: lastYear - FIRST_TAX_YEAR + 1 }, (_, index) => lastYear - index);
}

/** Returns "year ending June 2027" for a fiscal `taxYear` 2026, and null for a calendar year. */
export function describeFiscalYear(
  taxForm: TaxForm,
  taxYear: number,
  fiscalYearEndMonth: number,
): string | null {
  if (fiscalYearEndMonth === CALENDAR_YEAR_END_MONTH || CALENDAR_YEAR_FORMS.includes(taxForm))
    return null;
  return `year ending ${formatMonth(addMonths(`${taxYear}-12`, fiscalYearEndMonth))}`;
}

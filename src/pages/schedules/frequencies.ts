import { formatCount } from '../../domain/plural';
import type { TaxForm } from '../../domain/taxPeriods';
import type { Frequency } from '../../services/schedules';

export const FREQUENCIES: Record<Frequency, { label: string; defaultLeadDays: number }> = {
  weekly: { label: 'Every week', defaultLeadDays: 3 },
  biweekly: { label: 'Every two weeks', defaultLeadDays: 7 },
  semimonthly: { label: 'Twice a month', defaultLeadDays: 7 },
  monthly: { label: 'Every month', defaultLeadDays: 21 },
  quarterly: { label: 'Every quarter', defaultLeadDays: 30 },
  yearly: { label: 'Every year', defaultLeadDays: 90 },
};

const LEAD_DAY_CHOICES = [0, 3, 7, 14, 21, 30, 60, 90, 120, 180];

/** A job with a tax form repeats only as often as the form is filed. */
export function getFormFrequency(taxForm: TaxForm): Frequency {
  return taxForm === '941' ? 'quarterly' : 'yearly';
}

export function getFrequencyOptions(
  taxForm: TaxForm | null,
): { value: Frequency; label: string }[] {
  const values = taxForm ? [getFormFrequency(taxForm)] : (Object.keys(FREQUENCIES) as Frequency[]);
  return values.map((value) => ({ value, label: FREQUENCIES[value].label }));
}

export function getLeadDayOptions(currentLeadDays: number): { value: number; label: string }[] {
  return [...new Set([...LEAD_DAY_CHOICES, currentLeadDays])]
    .sort((first, second) => first - second)
    .map((value) => ({
      value,
      label: value === 0 ? 'On its due date' : `${formatCount(value, 'day')} before it’s due`,
    }));
}

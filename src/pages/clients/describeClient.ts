import type { Client } from '../../api/types';

export const CLIENT_KIND_LABELS: Record<Client['kind'], string> = {
  individual: 'Individual',
  business: 'Business',
};

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

export function getMonthName(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

/** `Business · Tax ID ending 4821` */
export function describeClient({ kind, taxIdLast4 }: Pick<Client, 'kind' | 'taxIdLast4'>): string {
  return CLIENT_KIND_LABELS[kind] + (taxIdLast4 ? ` · Tax ID ending ${taxIdLast4}` : '');
}

/** `Individual · ••4821`, for a row. Without a tax ID, the email tells two equal names apart. */
export function summarizeClient({
  kind,
  taxIdLast4,
  email,
}: Pick<Client, 'kind' | 'taxIdLast4' | 'email'>): string {
  return [CLIENT_KIND_LABELS[kind], taxIdLast4 ? `••${taxIdLast4}` : email]
    .filter(Boolean)
    .join(' · ');
}

import { skipToken } from '@reduxjs/toolkit/query';

import type { TaxForm, TaxPeriod } from '../../domain/taxPeriods';
import { useGetDeadlineQuery } from '../../services/deadlines';

export interface Filing extends TaxPeriod {
  taxForm: TaxForm | null;
}

export const DEADLINE_UNAVAILABLE_HINT =
  'The federal deadline couldn’t be loaded. Choose the date yourself.';

/** `federalDate` is null while it loads or an input is missing, and never that of older inputs. */
export function useDeadline(
  { taxForm, taxYear, quarter }: Filing,
  fiscalYearEndMonth: number | undefined,
  isExtended = false,
): { federalDate: string | null; isUnavailable: boolean } {
  const isComplete = taxForm && fiscalYearEndMonth && (taxForm !== '941' || quarter);
  const { currentData, error } = useGetDeadlineQuery(
    isComplete ? { taxForm, taxYear, quarter, fiscalYearEndMonth } : skipToken,
  );
  const deadline = isComplete ? currentData : undefined;
  return {
    federalDate: (isExtended ? deadline?.extendedDueDate : deadline?.dueDate) ?? null,
    isUnavailable: Boolean(isComplete && error && !deadline),
  };
}

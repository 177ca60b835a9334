import { skipToken } from '@reduxjs/toolkit/query';

import type { TaxForm, TaxPeriod } from '../../domain/taxPeriods';
import { type Deadline, useGetDeadlineQuery } from '../../services/deadlines';

export interface Filing extends TaxPeriod {
  taxForm: TaxForm | null;
}

/** `deadline` is undefined while it loads or an input is missing, and never that of older inputs. */
export function useDeadline(
  { taxForm, taxYear, quarter }: Filing,
  fiscalYearEndMonth: number | undefined,
): { deadline: Deadline | undefined; isUnavailable: boolean } {
  const isComplete = taxForm && fiscalYearEndMonth && (taxForm !== '941' || quarter);
  const { currentData, error } = useGetDeadlineQuery(
    isComplete ? { taxForm, taxYear, quarter, fiscalYearEndMonth } : skipToken,
  );
  return {
    deadline: isComplete ? currentData : undefined,
    isUnavailable: Boolean(isComplete && error && !currentData),
  };
}

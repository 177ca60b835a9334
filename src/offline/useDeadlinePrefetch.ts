import { useEffect } from 'react';

import { CALENDAR_YEAR_END_MONTH, getDefaultTaxPeriod } from '../domain/taxPeriods';
import { useToday } from '../redux/clock';
import { useAppDispatch } from '../redux/hooks';
import { deadlinesApi } from '../services/deadlines';
import { useGetTemplatesQuery } from '../services/templates';

/** Saves each template's current deadline for a calendar-year client, for use offline. */
export function useDeadlinePrefetch(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { data: templates } = useGetTemplatesQuery();

  useEffect(() => {
    for (const { jobType, taxForm } of templates ?? []) {
      if (taxForm === null) continue;
      const period = getDefaultTaxPeriod(jobType, taxForm, today);
      const query = { taxForm, ...period, fiscalYearEndMonth: CALENDAR_YEAR_END_MONTH };
      void dispatch(deadlinesApi.endpoints.getDeadline.initiate(query, { subscribe: false }));
    }
  }, [dispatch, templates, today]);
}

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { TIME_ZONE } from './config';

/** Returns today plus `dayCount` in the test firms' time zone, as `YYYY-MM-DD`. */
export function getDateFromToday(dayCount: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
  return format(addDays(parseISO(today), dayCount), 'yyyy-MM-dd');
}

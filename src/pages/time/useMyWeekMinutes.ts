import { getWeekStart } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import { sumMinutes, useWeekEntries } from './useWeekEntries';

/** Undefined until this week's entries are loaded. */
export function useMyWeekMinutes(): number | undefined {
  const { entries } = useWeekEntries(getWeekStart(useToday()));
  return entries && sumMinutes(entries);
}

/**
 * Parsing and formatting of calendar dates (`YYYY-MM-DD`), months (`YYYY-MM`) and instants.
 * A calendar date reads the same in every time zone; an instant is shown in the device's zone.
 */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MILLISECONDS_PER_MINUTE = 60_000;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

/** Returns the date at `epochMs` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export function getDateAtOffset(epochMs: number, utcOffsetMinutes: number): string {
  return new Date(epochMs + utcOffsetMinutes * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(addDaysToDate(parseCalendarDate(date), dayCount));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return format(addMonthsToDate(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: toCalendarDate(endOfMonth(parseISO(month))) };
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

/** `Apr 15` in the year of `today`, otherwise `Apr 15, 2027`. */
export function formatDate(date: string, today?: string): string {
  const isCurrentYear = today !== undefined && getYear(today) === getYear(date);
  return format(parseCalendarDate(date), isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** `Thursday, April 15` */
export function formatLongDate(date: string): string {
  return format(parseCalendarDate(date), 'EEEE, MMMM d');
}

/** `Thu` */
export function formatWeekday(date: string): string {
  return format(parseCalendarDate(date), 'EEE');
}

/** `April 2027` */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** `Yesterday`, `Today`, `Tomorrow`, otherwise as `formatDate`. */
export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, today);
}

/** Returns the epoch milliseconds of an ISO 8601 `instant`. */
export function parseInstant(instant: string): number {
  return parseISO(instant).getTime();
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getLocalDate(instant: string): string {
  return toCalendarDate(parseISO(instant));
}

/** `9:41 AM` */
export function formatTime(instant: string): string {
  return format(parseISO(instant), 'h:mm a');
}

/** `Today, 9:41 AM` or `Apr 15, 9:41 AM` */
export function formatTimestamp(instant: string, today: string): string {
  return `${formatRelativeDate(getLocalDate(instant), today)}, ${formatTime(instant)}`;
}

/** `9:41 AM` today, then `Yesterday`, `Mon` within a week, and `Apr 15`. */
export function formatShortTimestamp(instant: string, today: string): string {
  const date = getLocalDate(instant);
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays <= 0) return formatTime(instant);
  return ageInDays > 1 && ageInDays < 7 ? formatWeekday(date) : formatRelativeDate(date, today);
}

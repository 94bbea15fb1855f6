import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A UTC instant as `Date.toISOString()` writes it, so that string order is time order. */
export type Instant = string;

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

// parseISO reads a calendar date as local midnight; new Date(date) would read it as UTC.

/** Formats a `CalendarDate`, or the local date of an `Instant`: "28 December 2026". */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** "28 Dec" */
export function formatShortDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM');
}

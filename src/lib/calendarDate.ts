import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MONTHS_PER_YEAR = 12;

/** Returns local noon of `date`: some dates have no midnight because of daylight saving time. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(toLocalDate(text));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Adds `monthCount` months, clamping to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

export function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return addCalendarMonths(date, yearCount * MONTHS_PER_YEAR);
}

/**
 * Counts complete months; the result is negative when `endDate` precedes `startDate`.
 * A month is complete on the same day number, or on the last day of a shorter month.
 */
export function countWholeMonths(startDate: CalendarDate, endDate: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(toLocalDate(endDate), toLocalDate(startDate));
  return addCalendarMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

export function countWholeYears(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.floor(countWholeMonths(startDate, endDate) / MONTHS_PER_YEAR);
}

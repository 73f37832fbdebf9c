import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { getCalendarYear, isCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';

/** A calendar date, an ISO 8601 datetime or epoch milliseconds. Instants show in local time. */
type DateValue = string | number;

/** Indexed by the number of days before today. */
const RELATIVE_DAY_NAMES = ['сегодня', 'вчера'];

function toDate(value: DateValue): Date {
  if (typeof value === 'number') return new Date(value);
  return isCalendarDate(value) ? toLocalDate(value) : parseISO(value);
}

function formatPattern(value: DateValue, pattern: string): string {
  return format(toDate(value), pattern, { locale: ru });
}

function isCurrentYear(value: DateValue, today: CalendarDate): boolean {
  return toDate(value).getFullYear() === getCalendarYear(today);
}

function getRelativeDayName(value: DateValue, today: CalendarDate): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(toLocalDate(today), toDate(value))];
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** «28 декабря 2026» */
export function formatFullDate(value: DateValue): string {
  return formatPattern(value, 'd\u00A0MMMM yyyy');
}

/** «7 января», or «28 декабря 2026» outside the current year. */
export function formatDate(value: DateValue, today: CalendarDate): string {
  return isCurrentYear(value, today) ? formatPattern(value, 'd\u00A0MMMM') : formatFullDate(value);
}

/** «5 янв.», or «29 дек. 2026» outside the current year. */
export function formatShortDate(value: DateValue, today: CalendarDate): string {
  return formatPattern(value, isCurrentYear(value, today) ? 'd\u00A0MMM' : 'd\u00A0MMM yyyy');
}

/** «09:20» */
export function formatTime(value: DateValue): string {
  return formatPattern(value, 'HH:mm');
}

/** «сегодня, 09:20», «вчера, 11:40» or «5 янв., 18:04». */
export function formatDateTime(value: DateValue, today: CalendarDate): string {
  const day = getRelativeDayName(value, today) ?? formatShortDate(value, today);
  return `${day}, ${formatTime(value)}`;
}

/** «Сегодня», «Вчера» or «5 января». */
export function formatDayHeading(value: DateValue, today: CalendarDate): string {
  return capitalizeText(getRelativeDayName(value, today) ?? formatDate(value, today));
}

/** «Февраль» */
export function formatMonthName(value: DateValue): string {
  return capitalizeText(formatPattern(value, 'LLLL'));
}

/** «Фев.» */
export function formatShortMonthName(value: DateValue): string {
  return capitalizeText(formatPattern(value, 'LLL'));
}

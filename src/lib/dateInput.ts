import { isCalendarDate, type CalendarDate } from './calendarDate';
import { normalizeDashes, removeInvisibleMarks } from './text';

/** «мар» precedes «ма», which matches both «май» and «мая». */
const MONTH_PREFIXES = 'янв фев мар апр ма июн июл авг сен окт ноя дек'.split(' ');
const YEAR_SUFFIX = /\s*(г\.?|года?)$/;
const SEPARATOR = /[\s.,/-]+/;

function parseMonth(text: string): string {
  const monthIndex = MONTH_PREFIXES.findIndex((prefix) => text.startsWith(prefix));
  return monthIndex === -1 ? text : String(monthIndex + 1);
}

/**
 * Parses `ДД.ММ.ГГГГ` with any separator or none, «15 июня 1996 г.» and `YYYY-MM-DD`.
 * Returns null for a date that does not exist and for a two-digit year, which is ambiguous.
 */
export function parseDateInput(text: string): CalendarDate | null {
  const parts = normalizeDashes(removeInvisibleMarks(text))
    .trim()
    .toLowerCase()
    .replace(YEAR_SUFFIX, '')
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3')
    .split(SEPARATOR);
  if (parts.length !== 3) return null;

  const isYearFirst = parts[0]?.length === 4;
  const [day = '', month = '', year = ''] = isYearFirst ? parts.reverse() : parts;
  const date = `${year}-${parseMonth(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** Formats `date` as `ДД.ММ.ГГГГ`; null becomes an empty field. */
export function formatDateInput(date: CalendarDate | null): string {
  return date === null ? '' : date.split('-').reverse().join('.');
}

/**
 * Returns what a date field shows after an edit. Dots appear during typing, a pasted date is
 * rewritten as `ДД.ММ.ГГГГ`, and an edit inside one part never moves digits into another.
 */
export function maskDateInput(text: string, previousText: string): string {
  if (/[^\d.]/.test(text)) return formatDateInput(parseDateInput(text)) || text;
  const isTypedAfterYear = /\.\d*\.\d{4}$/.test(previousText) && text.startsWith(previousText);
  if (isTypedAfterYear || isInnerDotDeleted(text, previousText)) return previousText;
  return text.replace(/^(\d{2})(\d+\.?\d*)$/, '$1.$2').replace(/^(\d*\.\d{2})(\d+)$/, '$1.$2');
}

/** The number pad has no dot with which the user could restore a deleted one. */
function isInnerDotDeleted(text: string, previousText: string): boolean {
  return (
    text.length === previousText.length - 1 &&
    !previousText.startsWith(text) &&
    text.replaceAll('.', '') === previousText.replaceAll('.', '')
  );
}

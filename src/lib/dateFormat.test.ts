import {
  formatDate,
  formatDateTime,
  formatDayHeading,
  formatMonthName,
  formatTime,
} from './dateFormat';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-07', '7\u00A0января'],
  ['2026-12-28', '28\u00A0декабря 2026'],
])('formatDate formats %s as «%s»', (date, expected) => {
  expect(formatDate(date, TODAY)).toBe(expected);
});

test.each([
  ['сегодня, 09:20', new Date(2027, 0, 8, 9, 20)],
  ['вчера, 23:59', new Date(2027, 0, 7, 23, 59)],
  ['5\u00A0янв., 18:04', new Date(2027, 0, 5, 18, 4)],
  ['29\u00A0дек. 2026, 10:00', new Date(2026, 11, 29, 10, 0)],
])('formatDateTime returns «%s»', (expected, instant) => {
  expect(formatDateTime(instant.toISOString(), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Сегодня'],
  ['2027-01-05', '5\u00A0января'],
])('formatDayHeading formats %s as «%s»', (date, expected) => {
  expect(formatDayHeading(date, TODAY)).toBe(expected);
});

test('formatTime accepts epoch milliseconds', () => {
  expect(formatTime(new Date(2027, 0, 8, 9, 5).getTime())).toBe('09:05');
});

test('formatMonthName uses the nominative case', () => {
  expect(formatMonthName('2027-02-08')).toBe('Февраль');
});

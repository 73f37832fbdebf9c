import {
  addCalendarYears,
  countWholeMonths,
  countWholeYears,
  isCalendarDate,
  toCalendarDate,
} from './calendarDate';

describe('countWholeMonths', () => {
  test.each([
    ['completes a month on the same day number', '2026-01-15', '2026-02-15', 1],
    ['does not complete a month one day earlier', '2026-01-15', '2026-02-14', 0],
    ['completes a month on the last day of a shorter month', '2026-03-31', '2026-04-30', 1],
    ['applies the shorter month rule across years', '2021-03-31', '2026-04-30', 61],
    ['is negative for an end date before the start date', '2026-01-15', '2026-01-14', -1],
  ])('%s', (_name, startDate, endDate, expected) => {
    expect(countWholeMonths(startDate, endDate)).toBe(expected);
  });
});

describe('countWholeYears', () => {
  test.each([
    ['completes a year on the anniversary', '1982-01-08', '2027-01-08', 45],
    ['does not complete a year one day earlier', '1982-01-09', '2027-01-08', 44],
    ['completes a year from 29 February on 28 February', '1996-02-29', '2027-02-28', 31],
  ])('%s', (_name, startDate, endDate, expected) => {
    expect(countWholeYears(startDate, endDate)).toBe(expected);
  });
});

test('addCalendarYears clamps 29 February in a common year', () => {
  expect(addCalendarYears('2024-02-29', 3)).toBe('2027-02-28');
});

test('toCalendarDate returns the local date', () => {
  expect(toCalendarDate(new Date(2027, 0, 8, 0, 5))).toBe('2027-01-08');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '2027-01-08T09:00:00Z', ''])(
  'isCalendarDate rejects %j',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

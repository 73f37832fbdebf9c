import { countWholeYears, type CalendarDate } from './calendarDate';
import { parseDateInput } from './dateInput';
import { createCheck, createParsedSchema, type FieldSchema } from './fieldSchemas';

/** Dates never reach the server, so `in_future` is a code of the app alone. */
export type DateErrorCode = 'required' | 'invalid_format' | 'in_future' | 'out_of_range';

export const MIN_AGE_YEARS = 18;

/** Catches a mistyped year. The scheme's own age limit is applied by the calculator. */
const MAX_PLAUSIBLE_AGE_YEARS = 100;

function createPastDateSchema(today: CalendarDate): FieldSchema<CalendarDate> {
  return createParsedSchema(parseDateInput).superRefine(
    createCheck<CalendarDate, DateErrorCode>('in_future', (date) => date <= today),
  );
}

/** Reports `out_of_range` for an age under 18 or over 100. */
export function createBirthDateSchema(today: CalendarDate): FieldSchema<CalendarDate> {
  return createPastDateSchema(today).superRefine(
    createCheck<CalendarDate>('out_of_range', (birthDate) => {
      const ageYears = countWholeYears(birthDate, today);
      return ageYears >= MIN_AGE_YEARS && ageYears <= MAX_PLAUSIBLE_AGE_YEARS;
    }),
  );
}

/** Reports `out_of_range` for a date before the 18th birthday, when `birthDate` is known. */
export function createEntryDateSchema(
  today: CalendarDate,
  birthDate: CalendarDate | null,
): FieldSchema<CalendarDate> {
  return createPastDateSchema(today).superRefine(
    createCheck<CalendarDate>(
      'out_of_range',
      (entryDate) => birthDate === null || countWholeYears(birthDate, entryDate) >= MIN_AGE_YEARS,
    ),
  );
}

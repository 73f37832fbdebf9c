import {
  addCalendarYears,
  countWholeMonths,
  countWholeYears,
  MONTHS_PER_YEAR,
  type CalendarDate,
} from '@/lib/calendarDate';

interface SchemeTerms {
  annualContributionRub: number;
  maxAgeYears: number;
  minMembershipYears: number;
}

/** A member of the scheme as of `today`. */
export interface Participant {
  birthDate: CalendarDate;
  entryDate: CalendarDate;
  today: CalendarDate;
  /** Replaces the estimated savings; 0 is a value. */
  knownSavingsRub: number | null;
  schemeParams: SchemeTerms;
}

export function countMembershipMonths(entryDate: CalendarDate, today: CalendarDate): number {
  return Math.max(0, countWholeMonths(entryDate, today));
}

export function calculateSavings(participant: Omit<Participant, 'birthDate'>): number {
  const { entryDate, today, knownSavingsRub, schemeParams } = participant;
  if (knownSavingsRub !== null) return knownSavingsRub;
  const membershipMonths = countMembershipMonths(entryDate, today);
  return Math.round((schemeParams.annualContributionRub * membershipMonths) / MONTHS_PER_YEAR);
}

/** Counts from the age in whole years, so the result is a multiple of 12. */
export function countMonthsToAgeLimit({
  birthDate,
  today,
  schemeParams,
}: Pick<Participant, 'birthDate' | 'today' | 'schemeParams'>): number {
  const ageYears = countWholeYears(birthDate, today);
  return Math.max(0, schemeParams.maxAgeYears - ageYears) * MONTHS_PER_YEAR;
}

/** Returns the date on which loan eligibility starts, or null if it has started. */
export function getPendingEligibilityDate(participant: Participant): CalendarDate | null {
  const { entryDate, today, schemeParams } = participant;
  const eligibilityDate = addCalendarYears(entryDate, schemeParams.minMembershipYears);
  return eligibilityDate > today ? eligibilityDate : null;
}

/** A repeat buyer has spent earlier contributions, so their savings cannot be estimated. */
export function isKnownSavingsMissing(profile: {
  isRepeatBuyer: boolean;
  knownSavingsRub: number | null;
}): boolean {
  return profile.isRepeatBuyer && profile.knownSavingsRub === null;
}

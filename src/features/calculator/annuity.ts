import { MONTHS_PER_YEAR } from '@/lib/calendarDate';

/** Returns the loan that a monthly payment of 1 repays in `termMonths` at the annual `ratePct`. */
export function getAnnuityFactor(ratePct: number, termMonths: number): number {
  if (ratePct === 0) return termMonths;
  const monthlyRate = ratePct / 100 / MONTHS_PER_YEAR;
  return (1 - (1 + monthlyRate) ** -termMonths) / monthlyRate;
}

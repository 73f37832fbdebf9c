import type { Schemas } from '@/api';
import type { CalendarDate } from '@/lib/calendarDate';

export type BankOffer = Schemas['BankOffer'];

/** Both `validFrom` and `validTo` are inclusive. */
export function isOfferValid({ validFrom, validTo }: BankOffer, today: CalendarDate): boolean {
  return validFrom <= today && (validTo === null || today <= validTo);
}

/** A program that this release does not know has unknown conditions, so nobody is eligible. */
export function selectEligibleOffers(
  offers: readonly BankOffer[],
  isFamilyEligible: boolean,
): BankOffer[] {
  return offers.filter(
    ({ program }) => program === 'standard' || (program === 'family' && isFamilyEligible),
  );
}

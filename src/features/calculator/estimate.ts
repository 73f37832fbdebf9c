import type { BankOffer, SchemeParams } from '@/features/offers';
import type { CalendarDate } from '@/lib/calendarDate';
import { countMonthsToAgeLimit, isKnownSavingsMissing, type Participant } from './participant';
import { rankOffers, type OfferResult } from './rankOffers';
import type { Calculation } from './savedCalculations';

/** A field is null while it is blank or invalid; a null `bankOfferId` asks for the best offer. */
export interface EstimateInput {
  priceRub: number | null;
  birthDate: CalendarDate | null;
  entryDate: CalendarDate | null;
  bankOfferId: string | null;
}

interface EstimateContext {
  today: CalendarDate;
  eligibleOffers: BankOffer[];
  schemeParams: SchemeParams;
  knownSavingsRub: number | null;
  isRepeatBuyer: boolean;
}

export interface Estimate {
  calculation: Calculation;
  participant: Participant;
  offer: BankOffer;
  rankedOffers: OfferResult<BankOffer>[];
}

export type EstimateOutcome =
  | { status: 'ready'; estimate: Estimate }
  | { status: 'overAge'; maxAgeYears: number }
  | { status: 'incomplete' | 'savingsRequired' | 'noEligibleOffers' };

/** Calculates the requested offer, or the best one if it is not among `eligibleOffers`. */
export function createEstimate(input: EstimateInput, context: EstimateContext): EstimateOutcome {
  const { priceRub, birthDate, entryDate, bankOfferId } = input;
  const { today, eligibleOffers, schemeParams, knownSavingsRub } = context;
  if (birthDate !== null && countMonthsToAgeLimit({ birthDate, today, schemeParams }) === 0) {
    return { status: 'overAge', maxAgeYears: schemeParams.maxAgeYears };
  }
  if (priceRub === null || birthDate === null || entryDate === null) {
    return { status: 'incomplete' };
  }
  if (isKnownSavingsMissing(context)) return { status: 'savingsRequired' };

  const participant = { birthDate, entryDate, today, knownSavingsRub, schemeParams };
  const rankedOffers = rankOffers(participant, priceRub, eligibleOffers);
  const requested = rankedOffers.find(({ offer }) => offer.id === bankOfferId);
  const selected = requested ?? rankedOffers[0];
  if (selected === undefined) return { status: 'noEligibleOffers' };

  const { offer, result } = selected;
  const calculation = {
    ...result,
    calculationDate: today,
    priceRub,
    birthDate,
    entryDate,
    bankOfferId: requested === undefined ? null : offer.id,
    bankName: offer.bankName,
    ratePct: offer.ratePct,
    schemeYear: schemeParams.year,
    isSavingsEstimate: knownSavingsRub === null,
  };
  return { status: 'ready', estimate: { calculation, participant, offer, rankedOffers } };
}

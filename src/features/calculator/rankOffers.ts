import { calculateMortgage, type MortgageResult, type OfferTerms } from './calculateMortgage';
import type { Participant } from './participant';

export interface OfferResult<Offer extends OfferTerms> {
  offer: Offer;
  result: MortgageResult;
}

/** Sorts best first: the lowest own funds, then the lowest rate, then the lowest overpayment. */
export function rankOffers<Offer extends OfferTerms>(
  participant: Participant,
  priceRub: number,
  offers: readonly Offer[],
): OfferResult<Offer>[] {
  return offers
    .map((offer) => ({ offer, result: calculateMortgage({ ...participant, priceRub, offer }) }))
    .sort(
      (left, right) =>
        left.result.ownFundsRub - right.result.ownFundsRub ||
        left.offer.ratePct - right.offer.ratePct ||
        left.result.overpaymentRub - right.result.overpaymentRub,
    );
}

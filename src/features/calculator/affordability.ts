import { calculateCapacity, calculateFunding, type OfferTerms } from './calculateMortgage';
import type { Participant } from './participant';

export interface Affordability {
  /** Returns the own funds that the best offer needs at `priceRub`. */
  getOwnFunds: (priceRub: number) => number;
  /** Returns the highest price for which `getOwnFunds` is at most `ownFundsRub`. */
  getMaxPrice: (ownFundsRub: number) => number;
}

/** Does the date arithmetic once for any number of prices. `offers` must not be empty. */
export function createAffordability(
  participant: Participant,
  offers: readonly OfferTerms[],
): Affordability {
  const candidates = offers.map((offer) => ({
    offer,
    capacity: calculateCapacity(participant, offer),
  }));
  const maxFundedRub = Math.max(
    ...candidates.map(({ capacity }) => capacity.savingsRub + capacity.maxLoanRub),
  );

  function getOwnFunds(priceRub: number): number {
    return Math.min(
      ...candidates.map(
        ({ offer, capacity }) => calculateFunding(priceRub, offer, capacity).ownFundsRub,
      ),
    );
  }

  // Own funds never fall as the price rises, so a binary search inverts `getOwnFunds` exactly.
  function getMaxPrice(ownFundsRub: number): number {
    let lowRub = 0;
    let highRub = Math.min(maxFundedRub + Math.floor(ownFundsRub), Number.MAX_SAFE_INTEGER);
    while (lowRub < highRub) {
      const middleRub = lowRub + Math.ceil((highRub - lowRub) / 2);
      if (getOwnFunds(middleRub) <= ownFundsRub) lowRub = middleRub;
      else highRub = middleRub - 1;
    }
    return lowRub;
  }

  return { getOwnFunds, getMaxPrice };
}

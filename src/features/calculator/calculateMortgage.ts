import { MONTHS_PER_YEAR } from '@/lib/calendarDate';
import { getAnnuityFactor } from './annuity';
import { calculateSavings, countMonthsToAgeLimit, type Participant } from './participant';

export interface OfferTerms {
  ratePct: number;
  maxLoanRub: number;
  minDownPct: number;
  maxTermMonths: number;
}

type MortgageInput = Participant & { priceRub: number; offer: OfferTerms };

/** The figures that do not depend on the price. */
interface BorrowingCapacity {
  savingsRub: number;
  termMonths: number;
  maxLoanRub: number;
}

interface Funding {
  loanRub: number;
  ownFundsRub: number;
}

export type MortgageResult = BorrowingCapacity &
  Funding & { monthlyRub: number; overpaymentRub: number };

export function calculateCapacity(participant: Participant, offer: OfferTerms): BorrowingCapacity {
  const termMonths = Math.min(countMonthsToAgeLimit(participant), offer.maxTermMonths);
  const monthlyContributionRub = participant.schemeParams.annualContributionRub / MONTHS_PER_YEAR;
  const repayableRub = monthlyContributionRub * getAnnuityFactor(offer.ratePct, termMonths);
  return {
    savingsRub: calculateSavings(participant),
    termMonths,
    maxLoanRub: Math.min(offer.maxLoanRub, Math.round(repayableRub)),
  };
}

export function calculateMinDownPayment(priceRub: number, offer: OfferTerms): number {
  // A percentage such as 19.9 has no exact binary form, which would misround half a ruble.
  const partsPerMillion = Math.round(offer.minDownPct * 10_000);
  return Math.round((priceRub * partsPerMillion) / 1_000_000);
}

/** Splits the part of the price that savings leave between the loan and own funds. */
export function calculateFunding(
  priceRub: number,
  offer: OfferTerms,
  { savingsRub, maxLoanRub }: BorrowingCapacity,
): Funding {
  const downPaymentRub = Math.max(savingsRub, calculateMinDownPayment(priceRub, offer));
  const loanRub = Math.max(0, Math.min(maxLoanRub, priceRub - downPaymentRub));
  return { loanRub, ownFundsRub: Math.max(0, priceRub - savingsRub - loanRub) };
}

/** Calculates one offer in whole rubles. At the age limit the term and the loan are 0. */
export function calculateMortgage(input: MortgageInput): MortgageResult {
  const { priceRub, offer } = input;
  const capacity = calculateCapacity(input, offer);
  const { termMonths } = capacity;
  const { loanRub, ownFundsRub } = calculateFunding(priceRub, offer, capacity);
  const monthlyRub =
    loanRub === 0 ? 0 : Math.round(loanRub / getAnnuityFactor(offer.ratePct, termMonths));
  const overpaymentRub = offer.ratePct === 0 ? 0 : Math.max(0, monthlyRub * termMonths - loanRub);
  return { ...capacity, loanRub, ownFundsRub, monthlyRub, overpaymentRub };
}

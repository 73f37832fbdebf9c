import type { MortgageResult, OfferTerms } from './calculateMortgage';

type LimitingFactor = 'downPayment' | 'bankLimit' | 'age' | 'contribution';

/** Returns what keeps the loan from covering the rest of the price, or null if it covers it. */
export function getLimitingFactor(
  offer: OfferTerms,
  result: MortgageResult,
): LimitingFactor | null {
  if (result.ownFundsRub === 0) return null;
  if (result.loanRub < result.maxLoanRub) return 'downPayment';
  if (result.maxLoanRub === offer.maxLoanRub) return 'bankLimit';
  return result.termMonths < offer.maxTermMonths ? 'age' : 'contribution';
}

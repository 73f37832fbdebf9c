import type { TFunction } from 'i18next';
import { formatDuration, type BankOffer } from '@/features/offers';
import { formatFullDate } from '@/lib/dateFormat';
import { formatPercent, formatRubles } from '@/lib/numberFormat';
import type { Calculation } from './savedCalculations';

/** «Банк «Маяк» · 17,9%» */
export function formatOfferName(
  t: TFunction,
  { bankName, ratePct }: Pick<BankOffer, 'bankName' | 'ratePct'>,
): string {
  return t('calculator.offerName', { bankName, rate: formatPercent(ratePct) });
}

/** «17,9% · первый взнос от 20,1%» */
export function formatOfferTerms(t: TFunction, offer: BankOffer): string {
  const key = offer.program === 'family' ? 'familyOfferTerms' : 'offerTerms';
  return t(`calculator.comparison.${key}`, {
    rate: formatPercent(offer.ratePct),
    percent: formatPercent(offer.minDownPct),
  });
}

/** «≈ 2 055 925 ₽» for an estimate. */
export function formatSavings(t: TFunction, savingsRub: number, isEstimate: boolean): string {
  const amount = formatRubles(savingsRub);
  return isEstimate ? t('calculator.result.approximate', { amount }) : amount;
}

/** Returns the text to share. It omits the birth date and the entry date. */
export function formatShareText(t: TFunction, calculation: Calculation): string {
  const savings = formatSavings(t, calculation.savingsRub, calculation.isSavingsEstimate);
  const loanLines = [
    `${t('calculator.terms.term')}: ${formatDuration(t, calculation.termMonths)}`,
    `${t('calculator.terms.monthlyPayment')}: ${formatRubles(calculation.monthlyRub)}`,
    `${t('calculator.terms.overpayment')}: ${formatRubles(calculation.overpaymentRub)}`,
  ];
  return [
    t('calculator.shareTitle', { date: formatFullDate(calculation.calculationDate) }),
    formatOfferName(t, calculation),
    '',
    `${t('calculator.form.price')}: ${formatRubles(calculation.priceRub)}`,
    `${t('calculator.result.savings')}: ${savings}`,
    `${t('calculator.result.loan')}: ${formatRubles(calculation.loanRub)}`,
    `${t('calculator.result.ownFunds')}: ${formatRubles(calculation.ownFundsRub)}`,
    ...(calculation.loanRub > 0 ? loanLines : []),
    '',
    t('calculator.result.disclaimer'),
    t('calculator.shareSource'),
  ].join('\n');
}

import type { TFunction } from 'i18next';
import { formatPercent, formatRubles } from '@/lib/numberFormat';
import { parseCompletion } from './completion';
import type { Property } from './queries';

const QUARTER_NUMERALS = ['I', 'II', 'III', 'IV'];

/** «от 4 850 000 ₽» */
export function formatPriceFrom(t: TFunction, { priceFrom }: Property): string {
  return t('catalog.priceFrom', { price: formatRubles(priceFrom) });
}

/** «III кв. 2026». Text in a format that this version does not know is returned unchanged. */
export function formatCompletion(t: TFunction, property: Property): string {
  const completion = parseCompletion(property.completion);
  const quarter = completion && QUARTER_NUMERALS[completion.quarter - 1];
  return quarter
    ? t('catalog.completion', { quarter, year: completion.year })
    : property.completion;
}

/** «Скидка 3%», or null without a discount. */
export function formatDiscount(t: TFunction, { discountPct }: Property): string | null {
  return discountPct > 0 ? t('catalog.discount', { percent: formatPercent(discountPct) }) : null;
}

/** «Кешбэк 50 000 ₽», or null without cash back. */
export function formatCashback(t: TFunction, { cashbackRub }: Property): string | null {
  return cashbackRub > 0 ? t('catalog.cashback', { amount: formatRubles(cashbackRub) }) : null;
}

/** «−3% и кешбэк 50 000 ₽», whichever of the two applies, or null. */
export function formatBenefit(t: TFunction, property: Property): string | null {
  const { discountPct, cashbackRub } = property;
  if (discountPct === 0 || cashbackRub === 0) {
    return formatDiscount(t, property) ?? formatCashback(t, property);
  }
  return t('catalog.discountAndCashback', {
    percent: formatPercent(discountPct),
    amount: formatRubles(cashbackRub),
  });
}

/** «Доплата от 656 803 ₽» for a property, «Доплата 656 803 ₽» for a flat, or «Без доплаты». */
export function formatOwnFunds(
  t: TFunction,
  ownFundsRub: number,
  precision: 'from' | 'exact',
): string {
  if (ownFundsRub === 0) return t('catalog.ownFunds.none');
  return t(`catalog.ownFunds.${precision}`, { amount: formatRubles(ownFundsRub) });
}

export function formatShareText(t: TFunction, property: Property, url: string): string {
  return [
    `${property.name} — ${formatPriceFrom(t, property)}`,
    property.address,
    t('catalog.property.shareFooter', { url }),
  ]
    .filter(Boolean)
    .join('\n');
}

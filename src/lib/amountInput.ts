import { groupDigits } from './numberFormat';
import { removeWhitespace } from './text';

const CURRENCY_SUFFIX = /(₽|руб(лей|ля|ль|\.)?|р\.?|rub)$/i;
/** `5.500.000` or `5,500,000`, then optional kopecks after the other separator. */
const PUNCTUATED_THOUSANDS = /^\d{1,3}([.,])\d{3}(\1\d{3})*(?=((?!\1)[.,]\d{1,2})?$)/;
const PLAIN_AMOUNT = /^\d+([.,]\d{0,2})?$/;
const SCALED_AMOUNT = /^\d+(?:[.,]\d+)?(млн|тыс)\.?$/;

function parseDecimal(text: string): number {
  return Number.parseFloat(text.replace(',', '.'));
}

/** Parses «5 500 000,50 ₽», «5.500.000 руб.» or «5,5 млн» into whole rubles; null otherwise. */
export function parseAmountInput(text: string): number | null {
  const compactText = removeWhitespace(text).toLowerCase().replace(CURRENCY_SUFFIX, '');

  const unit = SCALED_AMOUNT.exec(compactText)?.[1];
  if (unit !== undefined) {
    return Math.round(parseDecimal(compactText) * (unit === 'млн' ? 1_000_000 : 1_000));
  }

  const plainText = compactText.replace(PUNCTUATED_THOUSANDS, (match) => match.replace(/\D/g, ''));
  return PLAIN_AMOUNT.test(plainText) ? Math.round(parseDecimal(plainText)) : null;
}

/**
 * Returns what an amount field shows after an edit: grouped digits without the currency.
 * Kopecks stay in the text, so that digits typed after a comma never multiply the amount.
 */
export function maskAmountInput(text: string): string {
  const compactText = removeWhitespace(text).replace(CURRENCY_SUFFIX, '');
  return PLAIN_AMOUNT.test(compactText) ? compactText.replace(/^\d+/, groupDigits) : text;
}

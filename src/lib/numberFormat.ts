import { NO_BREAK_SPACE } from './text';

const MINUS_SIGN = '\u2212';

/** Separates thousands in a string of digits with no-break spaces, so that it never wraps. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** «4 850 000» */
export function formatInteger(value: number): string {
  const integer = Math.round(value);
  return (integer < 0 ? MINUS_SIGN : '') + groupDigits(String(Math.abs(integer)));
}

/** «17,9»: a decimal comma and no trailing zeros. */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  const scale = 10 ** maxFractionDigits;
  return String(Math.round(value * scale) / scale).replace('.', ',');
}

/** «4 850 000 ₽» */
export function formatRubles(amountRub: number): string {
  return `${formatInteger(amountRub)}${NO_BREAK_SPACE}₽`;
}

/** «+47 003 ₽» or «−120 000 ₽». */
export function formatSignedRubles(amountRub: number): string {
  return (amountRub > 0 ? '+' : '') + formatRubles(amountRub);
}

/** «5,4 млн» */
export function formatMillions(amountRub: number): string {
  return `${formatDecimal(amountRub / 1_000_000, 1)}${NO_BREAK_SPACE}млн`;
}

/** «17,9%» */
export function formatPercent(percent: number): string {
  return `${formatDecimal(percent, 2)}%`;
}

/** «26,4 м²» */
export function formatArea(areaM2: number): string {
  return `${formatDecimal(areaM2, 1)}${NO_BREAK_SPACE}м²`;
}

import { normalizeDashes, removeWhitespace } from './text';

/** No area code starts with 7 or 89, so ten such digits are a prefixed number that lacks a digit. */
const PHONE_PATTERN = /^(?:\+?7|8|(?!7|89))(\d{10})$/;

/** Returns a Russian phone number as 11 digits starting with 7, or null if `text` is not one. */
export function normalizePhone(text: string): string | null {
  const compactText = normalizeDashes(removeWhitespace(text)).replace(/[().-]/g, '');
  const nationalNumber = PHONE_PATTERN.exec(compactText)?.[1];
  return nationalNumber === undefined ? null : `7${nationalNumber}`;
}

/** «+7 900 000-00-00», or «8 800 000-00-00» for a toll-free number. Other text is unchanged. */
export function formatPhone(text: string): string {
  const phone = normalizePhone(text);
  if (phone === null) return text;
  const prefix = phone.startsWith('7800') ? '8' : '+7';
  return phone.replace(/^7(\d{3})(\d{3})(\d{2})(\d{2})$/, `${prefix} $1 $2-$3-$4`);
}

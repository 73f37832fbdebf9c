/** Soft hyphens, zero-width characters and direction marks, which pasted text often carries. */
const INVISIBLE_MARKS = /[\0\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

export const NO_BREAK_SPACE = '\u00A0';

/** Returns the length in Unicode code points, as the server counts it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes U+0000, which PostgreSQL cannot store. */
export function normalizeText(text: string): string {
  return text.replace(/\0/g, '').trim();
}

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Removes whitespace of every kind and invisible marks. */
export function removeWhitespace(text: string): string {
  return removeInvisibleMarks(text).replace(/\s/g, '');
}

export function normalizeDashes(text: string): string {
  return text.replace(TYPOGRAPHIC_DASHES, '-');
}

const TERM_SEPARATOR = /[^0-9a-zа-я]+/;

/** Lowercases `text` and replaces ё with е, which people use interchangeably. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

/** Splits a query into normalized words; punctuation such as quotes and dashes is dropped. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query.normalize('NFC')).split(TERM_SEPARATOR).filter(Boolean);
}

/** Returns true if `normalizedText` contains every term, in any order. */
export function matchesSearchTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from './searchText';

const text = normalizeSearchText('ЖК «Берёзовая роща», Ростов-на-Дону, Sky Group');

test.each([
  ['an empty query', ''],
  ['another letter case', 'РОЩА'],
  ['е in place of ё', 'березовая'],
  ['a decomposed ё', 'бере\u0308зовая'],
  ['words in another order', 'ростов роща'],
  ['straight quotes', 'жк "берёзовая роща"'],
  ['spaces in place of dashes', ' ростов на дону '],
  ['Latin letters', 'sky'],
])('matches %s', (_description, query) => {
  expect(matchesSearchTerms(text, parseSearchTerms(query))).toBe(true);
});

test('does not match when one word is absent', () => {
  expect(matchesSearchTerms(text, parseSearchTerms('роща казань'))).toBe(false);
});

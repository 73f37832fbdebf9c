import { searchRegions } from './searchRegions';

const regions = [
  { code: 'RU-TUL', name: 'Тульская область' },
  { code: 'RU-ALT', name: 'Алтайский край' },
  { code: 'RU-MOW', name: 'Москва' },
];

const getCodes = (...args) => searchRegions(regions, ...args).map((region) => region.code);

test('sorts regions by name', () => {
  expect(getCodes('')).toEqual(['RU-ALT', 'RU-MOW', 'RU-TUL']);
});

test('puts regions with a count first', () => {
  expect(getCodes('', new Map([['RU-TUL', 2]]))).toEqual(['RU-TUL', 'RU-ALT', 'RU-MOW']);
});

test('keeps only the regions that match the query', () => {
  expect(getCodes('КРАЙ')).toEqual(['RU-ALT']);
});

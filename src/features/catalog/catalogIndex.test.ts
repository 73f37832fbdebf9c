import { buildProperty } from '../../../dev/fakeServer/builders';
import {
  countPropertiesByRegion,
  createCatalogIndex,
  DEFAULT_CRITERIA,
  filterCatalog,
} from './catalogIndex';

const regions = [{ code: 'RU-MOS', name: 'Московская область' }];
const index = createCatalogIndex(
  [
    buildProperty({
      id: 'birch',
      name: 'Берёзовая роща',
      priceFrom: 6_000_000,
      priceCategory: 'comfort',
      completion: 'Q4 2026',
      discountPct: 5,
    }),
    buildProperty({ id: 'linden', priceFrom: 4_000_000, completion: '', discountPct: 3 }),
    buildProperty({
      id: 'tower',
      name: 'ЖК «Башня»',
      developerName: 'Столица',
      address: 'Химки, Речная улица, 1',
      regionCode: 'RU-MOS',
      priceFrom: 15_000_000,
      priceCategory: 'business',
      completion: 'Q1 2027',
      discountPct: 3,
    }),
  ],
  regions,
);

function searchIds(criteria) {
  return filterCatalog(index, { ...DEFAULT_CRITERIA, ...criteria }).map(({ id }) => id);
}

test.each([
  ['priceAscending', ['linden', 'birch', 'tower']],
  ['priceDescending', ['tower', 'birch', 'linden']],
  ['completion', ['birch', 'tower', 'linden']],
  ['discount', ['birch', 'linden', 'tower']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(searchIds({ sortOrder })).toEqual(expectedIds);
});

test.each(['completion', 'discount'])('lists the cheapest first within one %s', (sortOrder) => {
  const prices = [5_000_000, 3_000_000, 4_000_000];
  const tiedIndex = createCatalogIndex(
    prices.map((priceFrom) => buildProperty({ priceFrom })),
    regions,
  );

  const properties = filterCatalog(tiedIndex, { ...DEFAULT_CRITERIA, sortOrder });

  expect(properties.map(({ priceFrom }) => priceFrom)).toEqual([3_000_000, 4_000_000, 5_000_000]);
});

test.each([
  ['name', 'БЕРЕЗОВАЯ', 'birch'],
  ['name with a prefix that it lacks', 'ЖК Берёзовая', 'birch'],
  ['developer', 'столица', 'tower'],
  ['address', 'химки речная', 'tower'],
  ['region name', 'московская', 'tower'],
])('searches the %s', (_field, searchQuery, expectedId) => {
  expect(searchIds({ searchQuery })).toEqual([expectedId]);
});

test('filters by region', () => {
  expect(searchIds({ regionCode: 'RU-KDA' })).toEqual(['linden', 'birch']);
});

test('matches any of the selected categories', () => {
  expect(searchIds({ categories: ['economy', 'business'] })).toEqual(['linden', 'tower']);
});

test('includes a property whose price equals the maximum', () => {
  expect(searchIds({ maxPriceRub: 6_000_000 })).toEqual(['linden', 'birch']);
});

test('matches nothing at a maximum price of zero', () => {
  expect(searchIds({ maxPriceRub: 0 })).toEqual([]);
});

test('counts properties by region under every filter except the region', () => {
  const criteria = { ...DEFAULT_CRITERIA, regionCode: 'RU-MOS', maxPriceRub: 10_000_000 };

  expect(countPropertiesByRegion(index, criteria)).toEqual(new Map([['RU-KDA', 2]]));
});

import type { Region } from '@/features/regions';
import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from '@/lib/searchText';
import { parseCompletion } from './completion';
import type { PriceCategory, Property } from './queries';

export const SORT_ORDERS = ['priceAscending', 'priceDescending', 'completion', 'discount'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface CatalogCriteria {
  searchQuery: string;
  regionCode: string | null;
  /** An empty list matches every category. */
  categories: readonly PriceCategory[];
  maxPriceRub: number | null;
  sortOrder: SortOrder;
}

export const DEFAULT_CRITERIA: CatalogCriteria = {
  searchQuery: '',
  regionCode: null,
  categories: [],
  maxPriceRub: null,
  sortOrder: 'priceAscending',
};

export interface CatalogEntry {
  property: Property;
  searchText: string;
  quarterIndex: number;
}

/** Each function takes entries in ascending price order, which therefore breaks ties. */
const SORT_FUNCTIONS: Record<SortOrder, (entries: CatalogEntry[]) => CatalogEntry[]> = {
  priceAscending: (entries) => entries,
  priceDescending: (entries) => [...entries].reverse(),
  completion: (entries) => sortByKey(entries, (entry) => entry.quarterIndex),
  discount: (entries) => sortByKey(entries, (entry) => -entry.property.discountPct),
};

/** A stable bucket sort. It takes linear time, since a catalog has few distinct keys. */
function sortByKey(
  entries: CatalogEntry[],
  getKey: (entry: CatalogEntry) => number,
): CatalogEntry[] {
  const buckets = new Map<number, CatalogEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(entry);
    else buckets.set(key, [entry]);
  }
  return [...buckets].sort(([first], [second]) => first - second).flatMap(([, bucket]) => bucket);
}

/** Computes, once per catalog download, what `filterCatalog` needs on every keystroke. */
export function createCatalogIndex(
  properties: readonly Property[],
  regions: readonly Region[],
): CatalogEntry[] {
  const regionNames = new Map(regions.map((region) => [region.code, region.name]));
  const cheapestFirst = [...properties].sort((first, second) => first.priceFrom - second.priceFrom);
  return cheapestFirst.map((property) => {
    const { name, developerName, address, regionCode } = property;
    const completion = parseCompletion(property.completion);
    return {
      property,
      // People type «ЖК» before a name even when the developer lists it without one.
      searchText: normalizeSearchText(
        `жк ${name} ${developerName} ${address} ${regionNames.get(regionCode) ?? ''}`,
      ),
      quarterIndex: completion ? completion.year * 4 + completion.quarter : Number.MAX_SAFE_INTEGER,
    };
  });
}

function findMatches(index: readonly CatalogEntry[], criteria: CatalogCriteria): CatalogEntry[] {
  const { regionCode, categories, maxPriceRub } = criteria;
  const terms = parseSearchTerms(criteria.searchQuery);
  return index.filter(
    ({ property, searchText }) =>
      (regionCode === null || property.regionCode === regionCode) &&
      (maxPriceRub === null || property.priceFrom <= maxPriceRub) &&
      (categories.length === 0 || categories.includes(property.priceCategory)) &&
      matchesSearchTerms(searchText, terms),
  );
}

/** Returns the properties that meet `criteria`, in its sort order. */
export function filterCatalog(
  index: readonly CatalogEntry[],
  criteria: CatalogCriteria,
): Property[] {
  const sortEntries = SORT_FUNCTIONS[criteria.sortOrder];
  return sortEntries(findMatches(index, criteria)).map((entry) => entry.property);
}

/** Returns, by region code, how many properties `criteria` would match with that region selected. */
export function countPropertiesByRegion(
  index: readonly CatalogEntry[],
  criteria: CatalogCriteria,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { property } of findMatches(index, { ...criteria, regionCode: null })) {
    counts.set(property.regionCode, (counts.get(property.regionCode) ?? 0) + 1);
  }
  return counts;
}

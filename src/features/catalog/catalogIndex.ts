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

type Comparator = (first: CatalogEntry, second: CatalogEntry) => number;

const comparePrices: Comparator = (first, second) =>
  first.property.priceFrom - second.property.priceFrom;

const COMPARATORS: Record<SortOrder, Comparator> = {
  priceAscending: comparePrices,
  priceDescending: (first, second) => comparePrices(second, first),
  completion: (first, second) =>
    first.quarterIndex - second.quarterIndex || comparePrices(first, second),
  discount: (first, second) =>
    second.property.discountPct - first.property.discountPct || comparePrices(first, second),
};

/** Computes, once per catalog download, what `filterCatalog` needs on every keystroke. */
export function createCatalogIndex(
  properties: readonly Property[],
  regions: readonly Region[],
): CatalogEntry[] {
  const regionNames = new Map(regions.map((region) => [region.code, region.name]));
  return properties.map((property) => {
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

export function sortCatalog(index: readonly CatalogEntry[], sortOrder: SortOrder): CatalogEntry[] {
  return [...index].sort(COMPARATORS[sortOrder]);
}

/** Returns the properties that meet `criteria`, in the order of `index`. */
export function filterCatalog(
  index: readonly CatalogEntry[],
  criteria: CatalogCriteria,
): Property[] {
  const { regionCode, categories, maxPriceRub } = criteria;
  const terms = parseSearchTerms(criteria.searchQuery);
  return index
    .filter(
      ({ property, searchText }) =>
        (regionCode === null || property.regionCode === regionCode) &&
        (maxPriceRub === null || property.priceFrom <= maxPriceRub) &&
        (categories.length === 0 || categories.includes(property.priceCategory)) &&
        matchesSearchTerms(searchText, terms),
    )

    .map((entry) => entry.property);
}

/** Returns, by region code, how many properties `criteria` would match with that region selected. */
export function countPropertiesByRegion(
  index: readonly CatalogEntry[],
  criteria: CatalogCriteria,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { regionCode } of filterCatalog(index, { ...criteria, regionCode: null })) {
    counts.set(regionCode, (counts.get(regionCode) ?? 0) + 1);
  }
  return counts;
}

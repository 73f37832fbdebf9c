import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from '@/lib/searchText';
import type { Region } from './queries';

export type RegionCounts = ReadonlyMap<string, number>;

/** Returns the regions that match `query` in alphabetical order, those with a count first. */
export function searchRegions(
  regions: readonly Region[],
  query: string,
  counts?: RegionCounts,
): Region[] {
  const terms = parseSearchTerms(query);
  const getRank = (region: Region): number => (counts?.get(region.code) ? 0 : 1);
  return regions
    .filter((region) => matchesSearchTerms(normalizeSearchText(region.name), terms))
    .sort(
      (first, second) => getRank(first) - getRank(second) || (first.name < second.name ? -1 : 1),
    );
}

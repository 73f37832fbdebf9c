import type { UseQueryResult } from '@tanstack/react-query';
import { usePublicQuery, type Schemas } from '@/api';

export type Region = Schemas['Region'];

export function useRegions(): UseQueryResult<Region[]> {
  return usePublicQuery('/regions');
}

/** Returns `undefined` while the regions load and for an unknown `regionCode`. */
export function useRegion(regionCode: string | null): Region | undefined {
  return useRegions().data?.find((region) => region.code === regionCode);
}

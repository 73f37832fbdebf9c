import { useMemo } from 'react';
import { useRegions } from '@/features/regions';
import { useProperties } from './queries';
import { createCatalogIndex, type CatalogEntry } from './catalogIndex';

/** Returns the index of the cached catalog; it is empty until the catalog loads. */
export function useCatalogIndex(): CatalogEntry[] {
  const properties = useProperties().data;
  const regions = useRegions().data;
  return useMemo(() => createCatalogIndex(properties ?? [], regions ?? []), [properties, regions]);
}

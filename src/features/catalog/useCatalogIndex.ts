import { useMemo } from 'react';
import { useRegions } from '@/features/regions';
import { useProperties } from './queries';
import { createCatalogIndex, sortCatalog, type CatalogEntry, type SortOrder } from './catalogIndex';

/** Returns the sorted index of the cached catalog; it is empty until the catalog loads. */
export function useCatalogIndex(sortOrder: SortOrder): CatalogEntry[] {
  const properties = useProperties().data;
  const regions = useRegions().data;
  const index = useMemo(
    () => createCatalogIndex(properties ?? [], regions ?? []),
    [properties, regions],
  );
  return useMemo(() => sortCatalog(index, sortOrder), [index, sortOrder]);
}

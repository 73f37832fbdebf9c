import type { UseQueryResult } from '@tanstack/react-query';
import { usePublicQuery, type Schemas } from '@/api';

export type Property = Schemas['Property'];
export type Flat = Property['flats'][number];
export type PriceCategory = Property['priceCategory'];

/** The whole catalog. It is filtered on the phone, so that every filter works offline. */
export function useProperties(): UseQueryResult<Property[]> {
  return usePublicQuery('/properties');
}

/** Returns `undefined` while the catalog loads and for a property that is not in it. */
export function useProperty(propertyId: string | null): Property | undefined {
  return useProperties().data?.find((property) => property.id === propertyId);
}

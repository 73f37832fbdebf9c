import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePublicQuery, type Schemas } from '@/api';
import { useToday } from '@/lib/useToday';
import { isOfferValid, type BankOffer } from './offerRules';

export type SchemeParams = Schemas['SchemeParams'];

interface ValidOffers {
  /** The offers that are valid on the device's date; cached ones may have expired since. */
  offers: BankOffer[] | undefined;
  offersQuery: UseQueryResult;
}

export function useValidOffers(): ValidOffers {
  const today = useToday();
  const offersQuery = usePublicQuery('/bank-offers');
  const { data } = offersQuery;
  const offers = useMemo(() => data?.filter((offer) => isOfferValid(offer, today)), [data, today]);
  return { offers, offersQuery };
}

/** The data is null until the association publishes the parameters. */
export function useSchemeParamsQuery(): UseQueryResult<SchemeParams | null> {
  return usePublicQuery('/scheme-params');
}

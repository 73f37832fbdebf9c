import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { selectEligibleOffers, useSchemeParamsQuery, useValidOffers } from '@/features/offers';
import { useProfile } from '@/features/profile';
import { useToday } from '@/lib/useToday';
import { createEstimate, type EstimateInput, type EstimateOutcome } from './estimate';

export type EstimateState =
  EstimateOutcome | { status: 'loading' | 'requestFailed' | 'offersUnavailable' };

/** Calculates `input` with the profile's refinements on today's cached terms. */
export function useEstimate(input: EstimateInput): {
  state: EstimateState;
  queries: UseQueryResult[];
} {
  const today = useToday();
  const { offers, offersQuery } = useValidOffers();
  const schemeParamsQuery = useSchemeParamsQuery();
  const { knownSavingsRub, isRepeatBuyer, isFamilyEligible } = useProfile().profile;
  const schemeParams = schemeParamsQuery.data;
  const queries = [offersQuery, schemeParamsQuery];
  const hasRequestFailed = queries.some((query) => query.isError);

  const state = useMemo<EstimateState>(() => {
    if (!offers?.length || !schemeParams) {
      if (hasRequestFailed) return { status: 'requestFailed' };
      const isLoading = offers === undefined || schemeParams === undefined;
      return { status: isLoading ? 'loading' : 'offersUnavailable' };
    }
    const eligibleOffers = selectEligibleOffers(offers, isFamilyEligible);
    return createEstimate(input, {
      today,
      eligibleOffers,
      schemeParams,
      knownSavingsRub,
      isRepeatBuyer,
    });
  }, [
    input,
    today,
    offers,
    schemeParams,
    hasRequestFailed,
    knownSavingsRub,
    isRepeatBuyer,
    isFamilyEligible,
  ]);

  return { state, queries };
}

import { useMemo } from 'react';
import { selectEligibleOffers, useSchemeParamsQuery, useValidOffers } from '@/features/offers';
import { useProfile } from '@/features/profile';
import { useToday } from '@/lib/useToday';
import { createAffordability, type Affordability } from './affordability';
import { countMonthsToAgeLimit, isKnownSavingsMissing } from './participant';

/**
 * Returns the profile's affordability, with a stable identity while its inputs are unchanged.
 * It is null wherever the calculator shows no result, such as without dates or offers.
 */
export function useAffordability(): Affordability | null {
  const today = useToday();
  const { offers } = useValidOffers();
  const { data: schemeParams } = useSchemeParamsQuery();
  const { profile } = useProfile();
  const { birthDate, entryDate, knownSavingsRub, isFamilyEligible } = profile;
  const isSavingsMissing = isKnownSavingsMissing(profile);

  return useMemo(() => {
    if (!birthDate || !entryDate || !offers || !schemeParams || isSavingsMissing) return null;
    const participant = { birthDate, entryDate, today, knownSavingsRub, schemeParams };
    const eligibleOffers = selectEligibleOffers(offers, isFamilyEligible);
    if (eligibleOffers.length === 0 || countMonthsToAgeLimit(participant) === 0) return null;
    return createAffordability(participant, eligibleOffers);
  }, [
    birthDate,
    entryDate,
    today,
    knownSavingsRub,
    isSavingsMissing,
    isFamilyEligible,
    offers,
    schemeParams,
  ]);
}

import { useSchemeParamsQuery } from '@/features/offers';
import { useProfile } from '@/features/profile';
import { useToday } from '@/lib/useToday';
import { calculateSavings, countMembershipMonths, isKnownSavingsMissing } from './participant';

interface SavingsSummary {
  membershipMonths: number;
  /** Null when savings are unknown and cannot be estimated. */
  savingsRub: number | null;
  isEstimate: boolean;
}

/** Returns null until the profile has an entry date. */
export function useSavingsSummary(): SavingsSummary | null {
  const today = useToday();
  const { data: schemeParams } = useSchemeParamsQuery();
  const { profile } = useProfile();
  const { entryDate, knownSavingsRub } = profile;
  if (entryDate === null) return null;

  return {
    membershipMonths: countMembershipMonths(entryDate, today),
    savingsRub:
      schemeParams && !isKnownSavingsMissing(profile)
        ? calculateSavings({ entryDate, today, knownSavingsRub, schemeParams })
        : knownSavingsRub,
    isEstimate: knownSavingsRub === null,
  };
}

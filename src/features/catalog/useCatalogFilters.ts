import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAffordability } from '@/features/calculator';
import { useProfile } from '@/features/profile';
import { parseAmountInput } from '@/lib/amountInput';
import { DEFAULT_CRITERIA, type CatalogCriteria } from './catalogIndex';

export interface CatalogFilters {
  criteria: CatalogCriteria;
  /** The input of the budget filter, from which `criteria.maxPriceRub` derives. */
  ownFundsRub: number | null;
  updateCriteria: (changes: Partial<Omit<CatalogCriteria, 'maxPriceRub'>>) => void;
  setOwnFunds: (ownFundsRub: number | null) => void;
  /** Clears every filter and keeps the sort order. */
  resetFilters: () => void;
}

/** The budget is a route parameter, so that the calculator can link to the matching properties. */
function setOwnFunds(ownFundsRub: number | null): void {
  router.setParams({ ownFundsRub: ownFundsRub?.toString() });
}

/** The catalog's filters. The region starts as the profile's and follows a change to it. */
export function useCatalogFilters(): CatalogFilters {
  const profileRegionCode = useProfile().profile.regionCode;
  const [appliedRegionCode, setAppliedRegionCode] = useState(profileRegionCode);
  const [selection, setSelection] = useState({
    ...DEFAULT_CRITERIA,
    regionCode: profileRegionCode,
  });
  if (appliedRegionCode !== profileRegionCode) {
    setAppliedRegionCode(profileRegionCode);
    setSelection({ ...selection, regionCode: profileRegionCode });
  }

  const params = useLocalSearchParams();
  const ownFundsRub = parseAmountInput(String(params.ownFundsRub ?? ''));
  const affordability = useAffordability();
  const criteria = useMemo(
    () => ({
      ...selection,
      maxPriceRub:
        affordability && ownFundsRub !== null ? affordability.getMaxPrice(ownFundsRub) : null,
    }),
    [selection, affordability, ownFundsRub],
  );

  return {
    criteria,
    ownFundsRub,
    setOwnFunds,
    updateCriteria: (changes) => setSelection((current) => ({ ...current, ...changes })),
    resetFilters: () => {
      setSelection({ ...DEFAULT_CRITERIA, sortOrder: selection.sortOrder });
      setOwnFunds(null);
    },
  };
}

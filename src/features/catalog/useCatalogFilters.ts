import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAffordability } from '@/features/calculator';
import { parseAmountInput } from '@/lib/amountInput';
import { DEFAULT_CRITERIA, type CatalogCriteria } from './catalogIndex';
import { useSelectedRegion } from './useSelectedRegion';

export interface CatalogFilters {
  criteria: CatalogCriteria;
  /** The input of the budget filter, from which `criteria.maxPriceRub` derives. */
  ownFundsRub: number | null;
  updateCriteria: (changes: Partial<Omit<CatalogCriteria, 'regionCode' | 'maxPriceRub'>>) => void;
  setRegionCode: (regionCode: string | null) => void;
  setOwnFunds: (ownFundsRub: number | null) => void;
  /** Clears every filter and keeps the sort order. */
  resetFilters: () => void;
}

/** The budget is a route parameter, so that the calculator can link to the matching properties. */
function setOwnFunds(ownFundsRub: number | null): void {
  router.setParams({ ownFundsRub: ownFundsRub?.toString() });
}

export function useCatalogFilters(): CatalogFilters {
  const [regionCode, setRegionCode] = useSelectedRegion();
  const [selection, setSelection] = useState(DEFAULT_CRITERIA);

  const params = useLocalSearchParams();
  const ownFundsRub = parseAmountInput(String(params.ownFundsRub ?? ''));
  const affordability = useAffordability();
  const criteria = useMemo(
    () => ({
      ...selection,
      regionCode,
      maxPriceRub:
        affordability && ownFundsRub !== null ? affordability.getMaxPrice(ownFundsRub) : null,
    }),
    [selection, regionCode, affordability, ownFundsRub],
  );

  return {
    criteria,
    ownFundsRub,
    setOwnFunds,
    setRegionCode,
    updateCriteria: (changes) => setSelection((current) => ({ ...current, ...changes })),
    resetFilters: () => {
      setSelection({ ...DEFAULT_CRITERIA, sortOrder: selection.sortOrder });
      setRegionCode(null);
      setOwnFunds(null);
    },
  };
}

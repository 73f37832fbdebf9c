import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RegionSheet, useRegion } from '@/features/regions';
import { formatRubles } from '@/lib/numberFormat';
import { Chip } from '@/ui';
import type { PriceCategory } from '../queries';
import { countPropertiesByRegion, type CatalogEntry } from '../catalogIndex';
import type { CatalogFilters } from '../useCatalogFilters';
import { BudgetSheet } from './BudgetSheet';

const PRICE_CATEGORIES: PriceCategory[] = ['economy', 'comfort', 'business'];

/** Truncates a long region name, so that the first category chip stays in view. */
const REGION_CHIP_WIDTH_RATIO = 0.46;

interface FilterBarProps {
  filters: CatalogFilters;
  index: CatalogEntry[];
}

export function FilterBar({ filters, index }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { criteria, updateCriteria } = filters;
  const { regionCode, categories, maxPriceRub } = criteria;
  const [openSheet, setOpenSheet] = useState<'region' | 'budget' | null>(null);
  const [regionCounts, setRegionCounts] = useState<Map<string, number>>();
  const regionName =
    useRegion(regionCode)?.name ?? t(regionCode === null ? 'catalog.allRegions' : 'regions.title');
  const price = maxPriceRub === null ? null : formatRubles(maxPriceRub);

  function toggleCategory(category: PriceCategory): void {
    const others = categories.filter((selected) => selected !== category);
    updateCriteria({ categories: categories.includes(category) ? others : [...others, category] });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1 pt-2"
      >
        <Chip
          expandable
          label={regionName}
          maxWidth={width * REGION_CHIP_WIDTH_RATIO}
          accessibilityLabel={t('catalog.regionFilter', { name: regionName })}
          selected={regionCode !== null}
          onPress={() => {
            setRegionCounts(
              index.length > 0 ? countPropertiesByRegion(index, criteria) : undefined,
            );
            setOpenSheet('region');
          }}
        />
        <Chip
          expandable
          label={price === null ? t('catalog.budget.title') : t('catalog.budget.chip', { price })}
          accessibilityLabel={price === null ? undefined : t('catalog.budget.filter', { price })}
          selected={price !== null}
          onPress={() => setOpenSheet('budget')}
        />
        {PRICE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`catalog.categories.${category}`)}
            selected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
      <RegionSheet
        visible={openSheet === 'region'}
        noRegionLabel={t('catalog.allRegions')}
        counts={regionCounts}
        selectedCode={regionCode}
        onSelect={filters.setRegionCode}
        onClose={() => setOpenSheet(null)}
      />
      <BudgetSheet
        visible={openSheet === 'budget'}
        ownFundsRub={filters.ownFundsRub}
        onChange={filters.setOwnFunds}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

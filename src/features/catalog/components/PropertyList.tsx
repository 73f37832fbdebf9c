import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePullToRefresh } from '@/api';
import { useAffordability } from '@/features/calculator';
import { useRegions } from '@/features/regions';
import { spacing } from '@/theme';
import { RefreshControl, useBottomInset } from '@/ui';
import { useProperties, type Property } from '../queries';
import type { CatalogFilters } from '../useCatalogFilters';
import { OwnFundsPrompt } from './OwnFundsPrompt';
import { PropertyCard } from './PropertyCard';
import { ResultsHeader } from './ResultsHeader';

interface PropertyListProps {
  properties: Property[];
  filters: CatalogFilters;
}

export function PropertyList({
  properties,
  filters: { criteria, updateCriteria },
}: PropertyListProps): ReactNode {
  const regionsQuery = useRegions();
  const refreshProps = usePullToRefresh([useProperties(), regionsQuery]);
  const affordability = useAffordability();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<Property>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={properties}
      keyExtractor={(property) => property.id}
      contentContainerStyle={{ paddingHorizontal: spacing.pageMargin, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible card to that card's new position.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <ResultsHeader
          propertyCount={properties.length}
          sortOrder={criteria.sortOrder}
          onSort={(sortOrder) => updateCriteria({ sortOrder })}
        />
      }
      renderItem={({ item: property, index }) => (
        <View className="gap-3 pb-3">
          <PropertyCard
            property={property}
            regionName={regionsQuery.data?.find(({ code }) => code === property.regionCode)?.name}
            affordability={affordability}
          />
          {index === 0 && affordability === null && <OwnFundsPrompt />}
        </View>
      )}
    />
  );
}

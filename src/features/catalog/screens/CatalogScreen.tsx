import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner, QueryContent } from '@/api';
import { IconButton, Screen, ScrollBody, SearchField, SegmentedControl, TabHeader } from '@/ui';
import { EmptyCatalogState } from '../components/EmptyCatalogState';
import { FilterBar } from '../components/FilterBar';
import { NoMatches } from '../components/NoMatches';
import { PropertyList } from '../components/PropertyList';
import { PropertyMap } from '../components/PropertyMap';
import { PropertyCardsSkeleton } from '../components/skeletons';
import { useProperties } from '../queries';
import { filterCatalog } from '../catalogIndex';
import { useCatalogFilters } from '../useCatalogFilters';
import { useCatalogIndex } from '../useCatalogIndex';

const VIEW_MODES = ['list', 'map'] as const;

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const propertiesQuery = useProperties();
  const filters = useCatalogFilters();
  // The search field updates first; the results follow in a render that typing can interrupt.
  const criteria = useDeferredValue(filters.criteria);
  const index = useCatalogIndex();
  const properties = useMemo(() => filterCatalog(index, criteria), [index, criteria]);

  function renderResults(): ReactNode {
    if (viewMode === 'map' && index.length > 0) {
      return (
        <PropertyMap
          properties={properties}
          filters={filters}
          index={index}
          onShowList={() => setViewMode('list')}
        />
      );
    }
    if (properties.length > 0) return <PropertyList properties={properties} filters={filters} />;
    return (
      <ScrollBody>
        <QueryContent query={propertiesQuery} skeleton={<PropertyCardsSkeleton />}>
          {(catalog) =>
            catalog.length === 0 ? (
              <EmptyCatalogState />
            ) : (
              <NoMatches filters={filters} index={index} />
            )
          }
        </QueryContent>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('catalog.title')}
        trailing={
          <SegmentedControl
            options={VIEW_MODES.map((value) => ({ value, label: t(`catalog.views.${value}`) }))}
            value={viewMode}
            onChange={setViewMode}
          />
        }
      />
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          value={filters.criteria.searchQuery}
          onChangeText={(searchQuery) => filters.updateCriteria({ searchQuery })}
          placeholder={t('catalog.searchPlaceholder')}
          className="flex-1"
        />
        <IconButton
          variant="surface"
          icon="heart-outline"
          label={t('catalog.favorites.title')}
          onPress={() => router.navigate('/favorites')}
        />
      </View>
      <FilterBar filters={filters} index={index} />
      <OfflineBanner queries={[propertiesQuery]} className="mx-4 my-1" />
      {renderResults()}
    </Screen>
  );
}

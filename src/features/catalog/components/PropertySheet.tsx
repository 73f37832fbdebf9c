import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryContent } from '@/api';
import { EmptyState, Icon, SearchField, Sheet } from '@/ui';
import { useFavorites } from '../favorites';
import { useProperties, type Property } from '../queries';
import { DEFAULT_CRITERIA, filterCatalog } from '../catalogIndex';
import { useCatalogIndex } from '../useCatalogIndex';
import { EmptyCatalogState } from './EmptyCatalogState';
import { PropertyRow } from './PropertyRow';
import { PropertyRowsSkeleton } from './skeletons';

interface PropertySheetProps {
  visible: boolean;
  onSelect: (property: Property) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A searchable property picker that lists favorites first. */
export function PropertySheet({ visible, onSelect, onClose }: PropertySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('catalog.picker.title')} onClose={onClose} scrollable={false}>
      <PropertyOptions
        onSelect={(property) => {
          onSelect(property);
          onClose();
        }}
      />
    </Sheet>
  );
}

function PropertyOptions({ onSelect }: Pick<PropertySheetProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const propertiesQuery = useProperties();
  const index = useCatalogIndex();
  const [searchQuery, setSearchQuery] = useState('');
  const favoriteIds = new Set(useFavorites().map((favorite) => favorite.id));
  const matches = filterCatalog(index, { ...DEFAULT_CRITERIA, searchQuery });
  const options = [
    ...matches.filter(({ id }) => favoriteIds.has(id)),
    ...matches.filter(({ id }) => !favoriteIds.has(id)),
  ];

  function renderOptions(): ReactNode {
    if (index.length === 0) return <EmptyCatalogState />;
    if (options.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('catalog.noMatches.title')}
          message={t('catalog.noMatches.search')}
        />
      );
    }
    return (
      <FlashList
        data={options}
        keyExtractor={(property) => property.id}
        contentContainerStyle={{ paddingLeft: 6 }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: property }) => (
          <PropertyRow
            property={property}
            onPress={() => onSelect(property)}
            trailing={
              favoriteIds.has(property.id) && (
                <View className="px-3.5">
                  <Icon name="heart" size={18} tone="error" />
                </View>
              )
            }
          />
        )}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchQuery}
        onChangeText={setSearchQuery}
        placeholder={t('catalog.searchPlaceholder')}
        className="mx-4 mb-2"
      />
      <QueryContent query={propertiesQuery} skeleton={<PropertyRowsSkeleton />}>
        {renderOptions}
      </QueryContent>
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { QueryContent } from '@/api';
import { EmptyState, RadioRow, SearchField, Sheet, Skeleton } from '@/ui';
import { useRegions } from '../queries';
import { searchRegions, type RegionCounts } from '../searchRegions';

interface RegionListProps {
  selectedCode: string | null;
  onSelect: (regionCode: string | null) => void;
  /** The label of the first row, which selects `null`. */
  noRegionLabel: string;
  /** A number to show beside each region, by region code. */
  counts?: RegionCounts;
}

interface RegionSheetProps extends RegionListProps {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function RegionSheet({
  visible,
  onClose,
  onSelect,
  ...listProps
}: RegionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('regions.title')} onClose={onClose} scrollable={false}>
      <RegionList
        {...listProps}
        onSelect={(regionCode) => {
          onSelect(regionCode);
          onClose();
        }}
      />
    </Sheet>
  );
}

function RegionList({ selectedCode, onSelect, noRegionLabel, counts }: RegionListProps): ReactNode {
  const { t } = useTranslation();
  const regionsQuery = useRegions();
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <>
      <SearchField
        value={searchQuery}
        onChangeText={setSearchQuery}
        placeholder={t('regions.searchPlaceholder')}
        className="mx-4 mb-2"
      />
      <QueryContent query={regionsQuery} skeleton={<RegionListSkeleton />}>
        {(regions) => (
          <FlatList
            data={searchRegions(regions, searchQuery, counts)}
            keyExtractor={(region) => region.code}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              searchQuery === '' ? (
                <RadioRow
                  label={noRegionLabel}
                  selected={selectedCode === null}
                  onPress={() => onSelect(null)}
                />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('regions.notFound.title')}
                message={t('regions.notFound.message')}
              />
            }
            renderItem={({ item: region }) => (
              <RadioRow
                label={region.name}
                selected={region.code === selectedCode}
                onPress={() => onSelect(region.code)}
                count={counts && (counts.get(region.code) ?? 0)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}

function RegionListSkeleton(): ReactNode {
  return (
    <View className="gap-6 p-4">
      {['w-1/2', 'w-3/4', 'w-2/3', 'w-3/5', 'w-4/5'].map((widthClassName) => (
        <Skeleton key={widthClassName} className={`h-6 rounded-small ${widthClassName}`} />
      ))}
    </View>
  );
}

import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PinMap } from '@/features/map';
import { useRegion } from '@/features/regions';
import { formatMillions } from '@/lib/numberFormat';
import { useBottomInset } from '@/ui';
import type { CatalogEntry } from '../catalogIndex';
import type { Property } from '../queries';
import type { CatalogFilters } from '../useCatalogFilters';
import { MapSelection } from './MapSelection';
import { NoMatches } from './NoMatches';

interface PropertyMapProps {
  properties: Property[];
  filters: CatalogFilters;
  index: CatalogEntry[];
  onShowList: () => void;
}

/** Stays mounted when nothing matches, so that a filter change never reloads the map page. */
export function PropertyMap({
  properties,
  filters,
  index,
  onShowList,
}: PropertyMapProps): ReactNode {
  const bottomInset = useBottomInset();
  const region = useRegion(filters.criteria.regionCode);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const regionCenter = useMemo(
    () => (region ? { lat: region.centerLat, lon: region.centerLon } : null),
    [region],
  );
  const pins = useMemo(
    () =>
      properties.map(({ id, lat, lon, name, priceFrom }) => ({
        id,
        lat,
        lon,
        title: name,
        label: formatMillions(priceFrom),
      })),
    [properties],
  );

  return (
    <View className="mt-1 flex-1">
      <PinMap
        pins={pins}
        selectedPinIds={selectedIds}
        onSelectPins={setSelectedIds}
        onShowList={onShowList}
        regionCenter={regionCenter}
        bottomInset={bottomInset + overlayHeight}
      />
      <View
        className="absolute inset-x-4"
        style={{ bottom: bottomInset }}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {properties.length === 0 ? (
          <NoMatches compact filters={filters} index={index} />
        ) : (
          <MapSelection properties={properties.filter(({ id }) => selectedIds.includes(id))} />
        )}
      </View>
    </View>
  );
}

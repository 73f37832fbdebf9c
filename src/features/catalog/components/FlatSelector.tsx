import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Affordability } from '@/features/calculator';
import { formatArea, formatRubles } from '@/lib/numberFormat';
import { Chip, ListGroup, RadioRow, Text, TextButton } from '@/ui';
import { formatOwnFunds } from '../propertyFormat';
import type { Flat } from '../queries';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 20;
const LINE_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-2';

interface FlatSelectorProps {
  /** Sorted by price. */
  flats: Flat[];
  selectedFlat: Flat;
  onSelect: (flat: Flat) => void;
  affordability: Affordability | null;
}

/** A developer's feed can list hundreds of flats, so a long list gets a type filter and pages. */
export function FlatSelector({
  flats,
  selectedFlat,
  onSelect,
  affordability,
}: FlatSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const cheapestByType = flats.filter(
    (flat) => flat === flats.find(({ type }) => type === flat.type),
  );
  const hasTypeFilter = flats.length > INITIAL_ROW_COUNT && cheapestByType.length > 1;
  const matchingFlats = hasTypeFilter
    ? flats.filter(({ type }) => type === selectedFlat.type)
    : flats;
  const nextPageSize = Math.min(matchingFlats.length - rowLimit, PAGE_SIZE);

  return (
    <View className="gap-2">
      {hasTypeFilter && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {cheapestByType.map((flat) => (
            <Chip
              key={flat.type}
              label={flat.type}
              selected={flat.type === selectedFlat.type}
              onPress={() => {
                setRowLimit(INITIAL_ROW_COUNT);
                onSelect(flat);
              }}
            />
          ))}
        </ScrollView>
      )}
      <ListGroup>
        {matchingFlats.slice(0, rowLimit).map((flat, index) => (
          <FlatRow
            key={index}
            flat={flat}
            ownFundsRub={affordability?.getOwnFunds(flat.priceRub)}
            selected={flat === selectedFlat}
            onPress={() => onSelect(flat)}
          />
        ))}
        {nextPageSize > 0 && (
          <TextButton
            label={t('catalog.property.showMoreFlats', { flatCount: nextPageSize })}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
            className="pl-[50px]"
          />
        )}
      </ListGroup>
    </View>
  );
}

interface FlatRowProps {
  flat: Flat;
  ownFundsRub: number | undefined;
  selected: boolean;
  onPress: () => void;
}

function FlatRow({ flat, ownFundsRub, ...rowProps }: FlatRowProps): ReactNode {
  const { t } = useTranslation();
  const area = formatArea(flat.areaM2);
  const price = formatRubles(flat.priceRub);
  const ownFunds = ownFundsRub === undefined ? null : formatOwnFunds(t, ownFundsRub, 'exact');
  return (
    <RadioRow {...rowProps} label={[flat.type, area, price, ownFunds].filter(Boolean).join(', ')}>
      <View className={LINE_CLASS_NAME}>
        <Text className="max-w-full">{flat.type}</Text>
        <Text weight="semibold">{price}</Text>
      </View>
      <View className={LINE_CLASS_NAME}>
        <Text variant="label" tone="onSurfaceSubtle">
          {area}
        </Text>
        {ownFunds !== null && (
          <Text variant="caption" tone={ownFundsRub === 0 ? 'success' : 'onSurfaceSubtle'}>
            {ownFunds}
          </Text>
        )}
      </View>
    </RadioRow>
  );
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Affordability } from '@/features/calculator';
import { Badge, Card, PhotoLabel, Text } from '@/ui';
import { openProperty } from '../openProperty';
import {
  formatCashback,
  formatCompletion,
  formatDiscount,
  formatOwnFunds,
  formatPriceFrom,
} from '../propertyFormat';
import type { Property } from '../queries';
import { CoverPhoto } from './CoverPhoto';
import { FavoriteButton } from './FavoriteButton';

interface PropertyCardProps {
  property: Property;
  regionName: string | undefined;
  affordability: Affordability | null;
}

/** Computes its own funds as it renders, so that only visible cards cost anything. */
export const PropertyCard = memo(function PropertyCard({
  property,
  regionName,
  affordability,
}: PropertyCardProps): ReactNode {
  const { t } = useTranslation();
  const price = formatPriceFrom(t, property);
  const completion = formatCompletion(t, property);
  const origin = [property.developerName, regionName].filter(Boolean).join(' · ');
  const discount = formatDiscount(t, property);
  const cashback = formatCashback(t, property);
  const ownFundsRub = affordability?.getOwnFunds(property.priceFrom);
  const ownFunds = ownFundsRub === undefined ? null : formatOwnFunds(t, ownFundsRub, 'from');
  const summary = [property.name, price, origin, completion, discount, cashback, ownFunds];

  return (
    <View>
      <Card
        padded={false}
        accessibilityLabel={summary.filter(Boolean).join(', ')}
        onPress={() => openProperty(property)}
      >
        <View>
          <CoverPhoto property={property} className="aspect-[3/2] w-full" />
          {discount !== null && (
            <View className="absolute left-3 top-3">
              <Badge intent="brand" label={discount} />
            </View>
          )}
          {property.photos.length > 1 && (
            <PhotoLabel
              icon="images-outline"
              text={String(property.photos.length)}
              className="bottom-3 right-3"
            />
          )}
        </View>
        <View className="px-4 py-3.5">
          <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="title">{price}</Text>
            <Text variant="caption" tone="onSurfaceSubtle">
              {completion}
            </Text>
          </View>
          <Text weight="semibold" numberOfLines={2}>
            {property.name}
          </Text>
          <Text variant="label" tone="onSurfaceVariant" numberOfLines={3}>
            {origin}
          </Text>
          {(cashback !== null || ownFunds !== null) && (
            <View className="mt-2.5 flex-row flex-wrap gap-1.5">
              {cashback !== null && <Badge intent="success" label={cashback} />}
              {ownFunds !== null && (
                <Badge intent={ownFundsRub === 0 ? 'info' : 'neutral'} label={ownFunds} />
              )}
            </View>
          )}
        </View>
      </Card>
      {/* A sibling of the card: screen readers cannot reach a button inside a button. */}
      <FavoriteButton property={property} className="absolute right-2.5 top-2.5" />
    </View>
  );
});

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/lib/dateFormat';
import { formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { Badge, Card, Photo, Text, type BadgeProps } from '@/ui';
import type { Favorite } from '../favorites';
import type { Property } from '../queries';
import { FavoriteButton } from './FavoriteButton';
import { PropertyMiniCard } from './PropertyMiniCard';

interface FavoriteCardProps {
  favorite: Favorite;
  /** `undefined` when the property has left the catalog. */
  property: Property | undefined;
}

function getPriceChangeBadge(t: TFunction, changeRub: number): BadgeProps {
  if (changeRub === 0) return { label: t('catalog.favorites.priceUnchanged') };
  const amount = formatRubles(Math.abs(changeRub));
  return changeRub < 0
    ? {
        label: t('catalog.favorites.priceDropped', { amount }),
        intent: 'success',
        icon: 'arrow-down',
      }
    : { label: t('catalog.favorites.priceRose', { amount }), intent: 'warning', icon: 'arrow-up' };
}

export function FavoriteCard({ favorite, property }: FavoriteCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {property ? (
        <PropertyMiniCard
          property={property}
          badge={getPriceChangeBadge(t, property.priceFrom - favorite.priceFrom)}
        />
      ) : (
        <WithdrawnCard favorite={favorite} />
      )}
      <FavoriteButton property={favorite} variant="plain" className="absolute right-0.5 top-0.5" />
    </View>
  );
}

function WithdrawnCard({ favorite }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card padded={false} className="flex-row gap-3 p-2.5">
      <Photo uri={null} fallbackIcon="business-outline" className="min-h-24 w-24 rounded-control" />
      <View className="flex-1 justify-center gap-0.5">
        <Text
          variant="label"
          weight="semibold"
          tone="onSurfaceVariant"
          numberOfLines={2}
          className="pr-7"
        >
          {favorite.name}
        </Text>
        <Text variant="caption" tone="onSurfaceSubtle" className="mb-1.5">
          {t('catalog.favorites.savedPrice', {
            date: formatDate(favorite.addedDate, today),
            price: formatRubles(favorite.priceFrom),
          })}
        </Text>
        <Badge label={t('catalog.favorites.withdrawn')} />
      </View>
    </Card>
  );
}

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner, QueryContent, usePullToRefresh } from '@/api';
import { spacing } from '@/theme';
import { EmptyState, RefreshControl, Screen, StackHeader, Text, useBottomInset } from '@/ui';
import { FavoriteCard } from '../components/FavoriteCard';
import { PropertyRowsSkeleton } from '../components/skeletons';
import { useFavorites, type Favorite } from '../favorites';
import { useProperties } from '../queries';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavorites();
  return (
    <Screen>
      <StackHeader title={t('catalog.favorites.title')} />
      {favorites.length > 0 ? (
        <FavoriteList favorites={favorites} />
      ) : (
        <EmptyState
          icon="heart-outline"
          title={t('catalog.favorites.empty.title')}
          message={t('catalog.favorites.empty.message')}
          action={{ label: t('catalog.openCatalog'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}

function FavoriteList({ favorites }: { favorites: Favorite[] }): ReactNode {
  const { t } = useTranslation();
  const propertiesQuery = useProperties();
  const refreshProps = usePullToRefresh([propertiesQuery]);
  const paddingBottom = useBottomInset();
  return (
    <QueryContent query={propertiesQuery} skeleton={<PropertyRowsSkeleton />}>
      {(properties) => (
        <FlashList
          data={favorites}
          keyExtractor={(favorite) => favorite.id}
          contentContainerStyle={{ paddingHorizontal: spacing.pageMargin, paddingBottom }}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListHeaderComponent={<OfflineBanner queries={[propertiesQuery]} className="mb-3" />}
          ListFooterComponent={
            <Text variant="caption" tone="onSurfaceSubtle" className="px-1">
              {t('catalog.favorites.priceNote')}
            </Text>
          }
          renderItem={({ item: favorite }) => (
            <View className="pb-3">
              <FavoriteCard
                favorite={favorite}
                property={properties.find(({ id }) => id === favorite.id)}
              />
            </View>
          )}
        />
      )}
    </QueryContent>
  );
}

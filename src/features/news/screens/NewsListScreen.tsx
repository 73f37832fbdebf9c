import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner, QueryContent, usePullToRefresh } from '@/api';
import { spacing } from '@/theme';
import { EmptyState, RefreshControl, Screen, ScrollBody, TabHeader, useBottomInset } from '@/ui';
import { NewsCard } from '../components/NewsCard';
import { NewsListSkeleton } from '../components/NewsSkeletons';
import { useNewsQuery, type NewsItem } from '../queries';

export function NewsListScreen(): ReactNode {
  const { t } = useTranslation();
  const newsQuery = useNewsQuery();
  const pullToRefresh = usePullToRefresh([newsQuery]);
  const bottomInset = useBottomInset();

  function renderNews(items: NewsItem[]): ReactNode {
    if (items.length === 0) {
      return (
        <ScrollBody {...pullToRefresh}>
          <EmptyState
            icon="newspaper-outline"
            title={t('news.empty.title')}
            message={t('news.empty.message')}
            action={{ label: t('network.refresh'), onPress: pullToRefresh.onRefresh }}
          />
        </ScrollBody>
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View className="px-4 pb-3">
            <NewsCard item={item} featured={index === 0} />
          </View>
        )}
        // Keeping the scroll anchor would leave a new article above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={{ paddingBottom: bottomInset - spacing.cardGap }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('ui.tabs.news')} />
      <OfflineBanner queries={[newsQuery]} className="px-4 pb-3" />
      <QueryContent query={newsQuery} skeleton={<NewsListSkeleton />}>
        {renderNews}
      </QueryContent>
    </Screen>
  );
}

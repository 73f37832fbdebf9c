import { createURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryContent } from '@/api';
import { shareText } from '@/native/share';
import { EmptyState, IconButton, ListGroup, ListRow, Screen, ScrollBody, StackHeader } from '@/ui';
import { Article } from '../components/Article';
import { ArticleSkeleton } from '../components/NewsSkeletons';
import { useNewsItemQuery, useNewsQuery, type NewsItem } from '../queries';

function shareArticle({ id, title, summary }: NewsItem): void {
  void shareText([title, summary, createURL(`news/${id}`)].join('\n\n'));
}

export function ArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const newsQuery = useNewsQuery();
  const itemQuery = useNewsItemQuery(id);
  const sharedItem = itemQuery.data;

  function renderArticle(item: NewsItem | null): ReactNode {
    if (item === null) {
      return (
        <EmptyState
          icon="newspaper-outline"
          title={t('news.missing.title')}
          message={t('news.missing.message')}
          action={{ label: t('news.missing.action'), onPress: () => router.dismissTo('/news') }}
        />
      );
    }
    return (
      <ScrollBody>
        <OfflineBanner queries={[newsQuery]} />
        <Article item={item} />
        <ListGroup leading="tile">
          <ListRow
            prominent
            icon="briefcase-outline"
            title={t('news.askLawyer.title')}
            subtitle={t('news.askLawyer.subtitle')}
            onPress={() => router.navigate('/help-requests/new?type=lawyer')}
          />
        </ListGroup>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('ui.tabs.news')}
        fallbackHref="/news"
        trailing={
          sharedItem && (
            <IconButton
              icon="share-outline"
              variant="surface"
              label={t('news.share')}
              onPress={() => shareArticle(sharedItem)}
            />
          )
        }
      />
      <QueryContent query={itemQuery} skeleton={<ArticleSkeleton />}>
        {renderArticle}
      </QueryContent>
    </Screen>
  );
}

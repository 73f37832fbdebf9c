import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorState } from '@/api';
import { EmptyState, Skeleton, SkeletonGroup } from '@/ui';
import { HELP_HREF } from '../../routes';

/** The body for a request that the offline copy lacks. Only the server can say that it is gone. */
export function MissingRequestView({ refreshQuery }: { refreshQuery: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (refreshQuery.isFetching) {
    return (
      <SkeletonGroup className="gap-3 px-4">
        <Skeleton className="h-56 rounded-card" />
        <Skeleton className="h-16 w-2/3 self-end rounded-card" />
        <Skeleton className="h-24 w-4/5 rounded-card" />
      </SkeletonGroup>
    );
  }
  if (refreshQuery.isError) {
    return (
      <RequestErrorState error={refreshQuery.error} onRetry={() => void refreshQuery.refetch()} />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('help.request.notFound.title')}
      message={t('help.request.notFound.message')}
      action={{
        label: t('help.request.notFound.action'),
        onPress: () => router.dismissTo(HELP_HREF),
      }}
    />
  );
}

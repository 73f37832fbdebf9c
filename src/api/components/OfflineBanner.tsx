import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Notice } from '@/ui';

interface OfflineBannerProps {
  queries: Pick<UseQueryResult, 'isRefetchError' | 'isFetching' | 'dataUpdatedAt' | 'refetch'>[];
  className?: string;
}

/** Shows the date of the oldest cached data among the `queries` whose last refresh failed. */
export function OfflineBanner({ queries, className }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const failedQueries = queries.filter((query) => query.isRefetchError);
  if (failedQueries.length === 0) return null;

  const updatedAt = Math.min(...failedQueries.map((query) => query.dataUpdatedAt));
  const isFetching = failedQueries.some((query) => query.isFetching);
  return (
    <View className={className}>
      <Notice
        intent="warning"
        icon="cloud-offline-outline"
        message={t('network.offlineBanner', { date: formatDate(updatedAt, today) })}
        action={{
          label: isFetching ? t('network.refreshing') : t('network.refresh'),
          onPress: () => failedQueries.forEach((query) => query.refetch({ cancelRefetch: false })),
        }}
      />
    </View>
  );
}

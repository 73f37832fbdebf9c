import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Returns list props that refetch `queries`. Background refetches show no spinner. */
export function usePullToRefresh(queries: Pick<UseQueryResult, 'refetch'>[]): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshQueries };
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SkeletonGroup } from '@/ui';
import { RequestErrorState } from './RequestErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined } & Pick<UseQueryResult, 'error' | 'refetch'>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data when it has any; otherwise its error with Retry, or `skeleton`. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error !== null) {
    return <RequestErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

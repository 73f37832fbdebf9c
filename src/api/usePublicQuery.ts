import {
  useQuery,
  useQueryClient,
  type QueryExecuteOptions,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from './client';
import {
  fetchPublicContent,
  PUBLIC_PATHS,
  type PublicBody,
  type PublicContent,
  type PublicPath,
} from './publicContent';
import { PUBLIC_QUERY_SCOPE } from './queryPersistence';
import { useApi } from './useApi';

const STALE_TIME_MS = 5 * 60_000;
const REFETCH_INTERVAL_MS = 60 * 60_000;

function createQueryOptions(api: ApiClient, path: PublicPath): QueryExecuteOptions<PublicContent> {
  return {
    queryKey: [PUBLIC_QUERY_SCOPE, path],
    queryFn: ({ client, queryKey }) => fetchPublicContent(api, path, client.getQueryData(queryKey)),
  };
}

/** Revalidates every public resource, so that screens work offline before their first visit. */
export function prefetchPublicContent(queryClient: QueryClient, api: ApiClient): void {
  void Promise.allSettled(
    PUBLIC_PATHS.map((path) => queryClient.query(createQueryOptions(api, path))),
  );
}

/** Reads a public resource through the persisted cache. Cached data survives a failed refresh. */
export function usePublicQuery<Path extends PublicPath>(
  path: Path,
): UseQueryResult<PublicBody<Path>> {
  const api = useApi();
  return useQuery({
    ...createQueryOptions(api, path),
    select: selectBody<Path>,
    staleTime: STALE_TIME_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function selectBody<Path extends PublicPath>(content: PublicContent): PublicBody<Path> {
  return content.body as PublicBody<Path>;
}

/** Returns a function that downloads every cached resource again, whatever its ETag. */
export function useReloadPublicContent(): () => Promise<void> {
  const queryClient = useQueryClient();
  const filters = { queryKey: [PUBLIC_QUERY_SCOPE] };
  return () => {
    for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
      queryClient.setQueryData<PublicContent>(
        queryKey,
        (content) => content && { ...content, etag: null },
        { updatedAt: state.dataUpdatedAt },
      );
    }
    return queryClient.invalidateQueries({ ...filters, refetchType: 'all' });
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getResponseBody, hasErrorCode, useApi, usePublicQuery, type Schemas } from '@/api';

export type NewsItem = Schemas['NewsItem'];

/** The list holds whole articles, so each listed article reads offline. */
export function useNewsQuery(): UseQueryResult<NewsItem[]> {
  return usePublicQuery('/news');
}

type NewsItemQuery = Pick<UseQueryResult<NewsItem | null>, 'data' | 'error' | 'refetch'>;

/**
 * Reads an article from the cached list, and from the server when the list lacks it, as it can
 * after a deep link. The data is null when the article does not exist.
 */
export function useNewsItemQuery(id: string): NewsItemQuery {
  const api = useApi();
  const listedItem = useNewsQuery().data?.find((item) => item.id === id);

  async function fetchNewsItem(): Promise<NewsItem | null> {
    try {
      return await getResponseBody(api.GET('/news/{id}', { params: { path: { id } } }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['newsItem', id],
    queryFn: fetchNewsItem,
    enabled: listedItem === undefined,
    gcTime: 0,
  });
  return { data: listedItem ?? data, error, refetch };
}

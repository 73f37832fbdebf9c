import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getResponseBody, useApi, type Schemas } from '@/api';

export type StatusLookup = Schemas['StatusLookup'];
export type LookupKind = StatusLookup['kind'];

/** Looks `number` up unless it is null. The result is dropped when the screen closes. */
export function useLookupQuery(
  kind: LookupKind,
  number: string | null,
): UseQueryResult<StatusLookup> {
  const api = useApi();
  return useQuery({
    queryKey: ['lookup', kind, number],
    queryFn:
      number === null
        ? skipToken
        : () =>
            getResponseBody(api.GET(`/lookups/${kind}/{number}`, { params: { path: { number } } })),
    gcTime: 0,
  });
}

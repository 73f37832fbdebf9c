import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStoredRecord } from '@/storage';
import { findById } from './store/listRecords';
import { isUnread } from './store/readMarks';
import {
  queuedDeletionsRecord,
  readMarksRecord,
  sentRequestsRecord,
  unsentRepliesRecord,
  type SentRequest,
  type UnsentReply,
} from './store/records';
import { filterByRequest } from './store/unsentReplies';
import { refreshSentRequests } from './sync/requestCalls';
import { useSyncDependencies } from './sync/syncDependencies';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Refreshes the offline copy. The query holds only the status of that: the requests are personal
 * data, so they stay in the encrypted user store.
 */
export function useRefreshQuery({ enabled } = { enabled: true }): UseQueryResult<null> {
  const dependencies = useSyncDependencies();
  const { store } = dependencies;
  return useQuery({
    queryKey: ['helpRequests', store.deviceId],
    queryFn: () => refreshSentRequests(dependencies).then(() => null),
    // A query without data joins a running fetch, whose response can predate the latest change.
    initialData: null,
    // The socket announces a change only once.
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
    enabled,
  });
}

/** Returns the offline copy without the requests that the user has deleted. */
export function useSentRequests(): SentRequest[] {
  const [requests] = useStoredRecord(sentRequestsRecord);
  const [deletions] = useStoredRecord(queuedDeletionsRecord);
  return requests.filter((request) => findById(deletions, request.id) === undefined);
}

export function useUnsentReplies(requestId: string): UnsentReply[] {
  const [replies] = useStoredRecord(unsentRepliesRecord);
  return filterByRequest(replies, requestId);
}

export function useUnreadRequestCount(): number {
  const [readMarks] = useStoredRecord(readMarksRecord);
  return useSentRequests().filter((request) => isUnread(request, readMarks)).length;
}

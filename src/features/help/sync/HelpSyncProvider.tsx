import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useRecordSelector } from '@/storage';
import { useRefreshQuery } from '../queries';
import { isEnded } from '../requestRules';
import { sentRequestsRecord } from '../store/records';
import { startFileCleanup } from './fileCleanup';
import { openLiveSocket } from './liveSocket';
import { SendQueue } from './SendQueue';
import { listSendTasks } from './sendTasks';
import { useSyncDependencies } from './syncDependencies';

const SendQueueContext = createContext<SendQueue | null>(null);

/** Sends queued items and receives replies, whichever screen is open. */
export function HelpSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useSyncDependencies();
  const queue = useMemo(() => new SendQueue(() => listSendTasks(dependencies)), [dependencies]);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const hasOpenRequest = useRecordSelector(sentRequestsRecord, (requests) =>
    requests.some((request) => !isEnded(request.state)),
  );
  const { refetch } = useRefreshQuery({ enabled: hasOpenRequest });

  useEffect(() => startFileCleanup(dependencies), [dependencies]);

  useEffect(() => {
    queue.start();
    return () => queue.stop();
  }, [queue]);

  // NetInfo is only a hint: a change of `isOnline` restarts these two effects but never blocks them.
  useEffect(() => queue.flush(), [queue, isForeground, isOnline]);

  useEffect(() => {
    if (!hasOpenRequest || !isForeground) return;
    const { apiUrl, store } = dependencies;
    return openLiveSocket({ apiUrl, deviceId: store.deviceId, onRefetch: () => void refetch() });
  }, [dependencies, hasOpenRequest, isForeground, isOnline, refetch]);

  return <SendQueueContext value={queue}>{children}</SendQueueContext>;
}

export function useSendQueue(): SendQueue {
  const queue = useContext(SendQueueContext);
  if (queue === null) throw new Error('useSendQueue requires a HelpSyncProvider');
  return queue;
}

/** Returns a fraction from 0 to 1 while the item with `id` is being sent, and null otherwise. */
export function useSendProgress(id: string): number | null {
  const queue = useSendQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getProgress(id));
}

import { replyDraftsRecord, sentRequestsRecord, unsentRepliesRecord } from '../store/records';
import { getFileIds } from '../store/unsentReplies';
import type { SyncDependencies } from './syncDependencies';

/**
 * Moves the copies of delivered files to the cache and deletes those that no message references,
 * now and after every change. Returns a function that stops it.
 */
export function startFileCleanup({
  store,
  attachmentFiles,
}: Pick<SyncDependencies, 'store' | 'attachmentFiles'>): () => void {
  // The directory is listed only once: a file that is being picked has no reference yet.
  let previousUnsentIds = new Set(attachmentFiles.listFileIds());
  let previousDeliveredIds = new Set<string>();

  function cleanUpFiles(): void {
    const unsentIds = getFileIds([
      ...store.readRecord(replyDraftsRecord),
      ...store.readRecord(unsentRepliesRecord),
    ]);
    const deliveredIds = getFileIds(
      store.readRecord(sentRequestsRecord).flatMap((request) => request.replies),
    );

    for (const id of [...previousUnsentIds, ...previousDeliveredIds]) {
      if (unsentIds.has(id)) continue;
      try {
        if (!deliveredIds.has(id)) attachmentFiles.deleteFile(id);
        else if (previousUnsentIds.has(id)) attachmentFiles.moveFileToCache(id);
      } catch {
        // An error here would interrupt the store update. The next launch lists the file again.
      }
    }
    previousUnsentIds = unsentIds;
    previousDeliveredIds = deliveredIds;
  }

  cleanUpFiles();
  return store.subscribe(cleanUpFiles);
}

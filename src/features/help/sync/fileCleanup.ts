import type { UserStore } from '@/storage';
import { replyDraftsRecord, sentRequestsRecord, unsentRepliesRecord } from '../store/records';
import type { SyncDependencies } from './syncDependencies';

/**
 * Deletes the local copies that no message references, now and whenever a reference is removed.
 * Returns a function that stops it.
 */
export function startFileCleanup({
  store,
  attachmentFiles,
}: Pick<SyncDependencies, 'store' | 'attachmentFiles'>): () => void {
  // The directory is listed only once: a file that is being picked has no reference yet.
  let knownIds = new Set(attachmentFiles.listFileIds());

  function deleteUnreferencedFiles(): void {
    const referencedIds = getReferencedFileIds(store);
    const unreferencedIds = [...knownIds].filter((id) => !referencedIds.has(id));
    knownIds = referencedIds;
    unreferencedIds.forEach((id) => attachmentFiles.deleteFile(id));
  }

  deleteUnreferencedFiles();
  return store.subscribe(deleteUnreferencedFiles);
}

function getReferencedFileIds(store: UserStore): Set<string> {
  const messages = [
    ...store.readRecord(replyDraftsRecord),
    ...store.readRecord(unsentRepliesRecord),
    ...store.readRecord(sentRequestsRecord).flatMap((request) => request.replies),
  ];
  return new Set(messages.flatMap((message) => message.attachments.map((file) => file.id)));
}

import type { RecordDefinition, UserStore } from '@/storage';
import { findById, removeItem, updateItem } from './listRecords';
import {
  replyDraftsRecord,
  requestDraftsRecord,
  unsentRepliesRecord,
  type SentRequest,
} from './records';
import { findCanceledReplyId, getFileIds, isBlank, type ReplyContent } from './unsentReplies';

/** Removes what `request` already holds from the queue and the composer, as after a lost response. */
export function removeDeliveredItems(store: UserStore, request: SentRequest): void {
  removeItem(store, requestDraftsRecord, request.id);
  request.replies.forEach((reply) => removeItem(store, unsentRepliesRecord, reply.id));
  if (findById(request.replies, findCanceledReplyId(store, request.id))) {
    removeItem(store, replyDraftsRecord, request.id);
  }
  // The server accepts a file in one reply only, so an edited copy of a reply could never be sent.
  const fileIds = getFileIds(request.replies);
  removeFiles(store, unsentRepliesRecord, fileIds);
  removeFiles(store, replyDraftsRecord, fileIds);
}

function removeFiles(
  store: UserStore,
  record: RecordDefinition<(ReplyContent & { id: string })[]>,
  fileIds: Set<string>,
): void {
  for (const item of store.readRecord(record)) {
    const attachments = item.attachments.filter((file) => !fileIds.has(file.id));
    if (attachments.length === item.attachments.length) continue;
    if (isBlank({ text: item.text, attachments })) removeItem(store, record, item.id);
    else updateItem(store, record, item.id, { attachments });
  }
}

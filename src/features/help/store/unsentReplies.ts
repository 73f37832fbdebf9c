import { v4 as generateUuid } from 'uuid';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import type { UserStore } from '@/storage';
import { findItem, removeItem, upsertItem } from './listRecords';
import { replyDraftsRecord, unsentRepliesRecord, type UnsentReply } from './records';

export interface ReplyContent {
  text: string;
  attachments: AttachmentFile[];
}

export const EMPTY_CONTENT: ReplyContent = { text: '', attachments: [] };

export function isBlank({ text, attachments }: ReplyContent): boolean {
  return text.trim() === '' && attachments.length === 0;
}

export function joinTexts(contents: ReplyContent[]): string {
  return contents
    .map(({ text }) => text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
}

export function getReplyDraft(store: UserStore, requestId: string): ReplyContent {
  return findItem(store, replyDraftsRecord, requestId) ?? EMPTY_CONTENT;
}

export function updateReplyDraft(
  store: UserStore,
  requestId: string,
  changes: Partial<ReplyContent>,
): void {
  upsertItem(store, replyDraftsRecord, {
    ...getReplyDraft(store, requestId),
    ...changes,
    id: requestId,
  });
}

export function enqueueReply(
  store: UserStore,
  requestId: string,
  { text, attachments }: ReplyContent,
): void {
  upsertItem(store, unsentRepliesRecord, {
    id: generateUuid(),
    requestId,
    text: text.trim(),
    attachments,
    uploadedFileIds: [],
    createdAt: new Date().toISOString(),
    refusal: null,
  });
}

/** Moves the composer's content to the queue, so a repeated call has nothing to send. */
export function submitReplyDraft(store: UserStore, requestId: string): void {
  const draft = getReplyDraft(store, requestId);
  if (isBlank(draft)) return;
  enqueueReply(store, requestId, draft);
  removeItem(store, replyDraftsRecord, requestId);
}

/** Takes a reply out of the queue and puts its content before what the composer already has. */
export function moveReplyToComposer(store: UserStore, replyId: string): void {
  const reply = findItem(store, unsentRepliesRecord, replyId);
  if (reply === undefined) return;
  const draft = getReplyDraft(store, reply.requestId);
  updateReplyDraft(store, reply.requestId, {
    text: joinTexts([reply, draft]),
    attachments: [...reply.attachments, ...draft.attachments],
  });
  removeItem(store, unsentRepliesRecord, replyId);
}

export function filterByRequest(replies: UnsentReply[], requestId: string): UnsentReply[] {
  return replies.filter((reply) => reply.requestId === requestId);
}

/** Returns the request's unsent replies, then its composer's content. */
export function listUnsentContents(store: UserStore, requestId: string): ReplyContent[] {
  const replies = filterByRequest(store.readRecord(unsentRepliesRecord), requestId);
  return [...replies, getReplyDraft(store, requestId)].filter((content) => !isBlank(content));
}

export function discardUnsentContents(store: UserStore, requestId: string): void {
  store.updateRecord(unsentRepliesRecord, (replies) =>
    replies.filter((reply) => reply.requestId !== requestId),
  );
  removeItem(store, replyDraftsRecord, requestId);
}

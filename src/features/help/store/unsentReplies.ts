import { v4 as generateUuid } from 'uuid';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import type { UserStore } from '@/storage';
import { findById, findItem, removeItem, upsertItem } from './listRecords';
import {
  replyDraftsRecord,
  unsentRepliesRecord,
  type ReplyDraft,
  type UnsentReply,
} from './records';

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
  changes: Partial<Omit<ReplyDraft, 'id'>>,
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
  id: string = generateUuid(),
): void {
  upsertItem(store, unsentRepliesRecord, {
    id,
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
  enqueueReply(store, requestId, draft, findCanceledReplyId(store, requestId));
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
    canceledReply: reply,
  });
  removeItem(store, unsentRepliesRecord, replyId);
}

/** Returns the ID of the canceled reply while the composer holds exactly its content. */
export function findCanceledReplyId(store: UserStore, requestId: string): string | undefined {
  const draft = findItem(store, replyDraftsRecord, requestId);
  if (draft?.canceledReply === undefined) return undefined;
  const { id, text, attachments } = draft.canceledReply;
  const isUnchanged =
    draft.text.trim() === text &&
    draft.attachments.length === attachments.length &&
    draft.attachments.every((file) => findById(attachments, file.id));
  return isUnchanged ? id : undefined;
}

export function getFileIds(contents: ReplyContent[]): Set<string> {
  return new Set(contents.flatMap((content) => content.attachments.map((file) => file.id)));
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

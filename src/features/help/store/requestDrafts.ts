import { v4 as generateUuid } from 'uuid';
import type { UserStore } from '@/storage';
import { parseRequestType } from '../requestRules';
import { findItem, removeItem, upsertItem } from './listRecords';
import {
  consentedAtRecord,
  queuedDeletionsRecord,
  requestDraftsRecord,
  sentRequestsRecord,
  type RequestDraft,
  type SentRequest,
} from './records';
import {
  discardUnsentContents,
  enqueueReply,
  joinTexts,
  listUnsentContents,
} from './unsentReplies';

type RequestFields = Pick<RequestDraft, 'type' | 'name' | 'phone' | 'text' | 'propertyId'>;

/** Whether the server has, or may have, the request with this `id`. */
export function isSubmitted(store: UserStore, id: string): boolean {
  return (
    findItem(store, requestDraftsRecord, id)?.isQueued === true ||
    findItem(store, sentRequestsRecord, id) !== undefined
  );
}

function writeDraft(
  store: UserStore,
  id: string,
  fields: RequestFields,
  { isQueued }: { isQueued: boolean },
): void {
  // The server ignores a second body with the same ID, so a change here would be lost.
  if (isSubmitted(store, id)) return;
  const { type, name, phone, text, propertyId } = fields;
  const updatedAt = new Date().toISOString();
  const draft = { id, type, name, phone, text, propertyId, updatedAt, isQueued, refusal: null };
  upsertItem(store, requestDraftsRecord, draft);
}

/** Stores a half-written request. The queue ignores it. */
export function saveDraft(store: UserStore, id: string, fields: RequestFields): void {
  writeDraft(store, id, fields, { isQueued: false });
}

/** Queues a request, and records the consent that the form requires before the first one. */
export function submitDraft(store: UserStore, id: string, fields: RequestFields): void {
  store.updateRecord(consentedAtRecord, (consentedAt) => consentedAt ?? new Date().toISOString());
  writeDraft(store, id, fields, { isQueued: true });
}

/** Deletes a draft or a closed request, and queues the deletion of any copy on the server. */
export function deleteRequest(store: UserStore, id: string): void {
  if (isSubmitted(store, id)) upsertItem(store, queuedDeletionsRecord, { id });
  discardUnsentContents(store, id);
  removeItem(store, requestDraftsRecord, id);
}

/** Deletes a queued draft and returns the ID of an editable copy. */
export function replaceQueuedDraft(store: UserStore, draft: RequestDraft): string {
  const copyId = createFollowUpDraft(store, draft.id, draft);
  deleteRequest(store, draft.id);
  return copyId;
}

/** Moves everything that `request` can no longer take to a new draft, and returns its ID. */
export function moveUnsentContentsToDraft(store: UserStore, request: SentRequest): string {
  const draftId = createFollowUpDraft(store, request.id, {
    type: parseRequestType(request.type) ?? 'lawyer',
    name: request.name,
    phone: request.phone,
    text: joinTexts(listUnsentContents(store, request.id)),
    propertyId: request.propertyId,
  });
  discardUnsentContents(store, request.id);
  return draftId;
}

/** A request has no files of its own, so the source's unsent files become replies to the draft. */
function createFollowUpDraft(
  store: UserStore,
  sourceRequestId: string,
  fields: RequestFields,
): string {
  const id = generateUuid();
  saveDraft(store, id, fields);
  for (const { attachments } of listUnsentContents(store, sourceRequestId)) {
    if (attachments.length > 0) enqueueReply(store, id, { text: '', attachments });
  }
  return id;
}

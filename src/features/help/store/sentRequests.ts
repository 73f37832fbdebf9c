import { replaceEqualDeep } from '@tanstack/react-query';
import type { UserStore } from '@/storage';
import { removeDeliveredItems } from './deliveredItems';
import { findById, findItem, removeItem, upsertItem } from './listRecords';
import {
  readMarksRecord,
  refreshedAtRecord,
  sentRequestSchema,
  sentRequestsRecord,
  type SentRequest,
} from './records';
import { moveUnsentContentsToDraft } from './requestDrafts';
import { listUnsentContents } from './unsentReplies';

/** Stores the server's answer to a write. Throws when `response` is not a help request. */
export function saveSentRequest(store: UserStore, response: SentRequest): void {
  const request = sentRequestSchema.parse(response);
  const stored = findItem(store, sentRequestsRecord, request.id);
  // A slow response can arrive after a refresh that brought a newer version.
  if (stored === undefined || Date.parse(stored.updatedAt) <= Date.parse(request.updatedAt)) {
    upsertItem(store, sentRequestsRecord, request);
  }
  // The first request can be sent before any refresh has succeeded.
  store.updateRecord(refreshedAtRecord, (refreshedAt) => refreshedAt || Date.now());
  removeDeliveredItems(store, request);
}

/** Replaces the offline copy. Throws when `response` is not a list of help requests. */
export function replaceSentRequests(store: UserStore, response: SentRequest[]): void {
  const requests = sentRequestsRecord.schema.parse(response);
  for (const stored of store.readRecord(sentRequestsRecord)) {
    if (findById(requests, stored.id) === undefined) removeSentRequest(store, stored.id);
  }
  store.updateRecord(sentRequestsRecord, (stored) => replaceEqualDeep(stored, requests));
  store.updateRecord(refreshedAtRecord, () => Date.now());
  requests.forEach((request) => removeDeliveredItems(store, request));
}

/** Removes a request that the server no longer has. Its unsent messages become a draft. */
export function removeSentRequest(store: UserStore, id: string): void {
  const request = findItem(store, sentRequestsRecord, id);
  if (request === undefined) return;
  if (listUnsentContents(store, id).length > 0) moveUnsentContentsToDraft(store, request);
  removeItem(store, sentRequestsRecord, id);
  removeItem(store, readMarksRecord, id);
}

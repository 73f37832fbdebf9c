import { ApiError, getResponseBody } from '@/api';
import { removeItem, updateItem } from '../store/listRecords';
import {
  consentedAtRecord,
  queuedDeletionsRecord,
  requestDraftsRecord,
  sentRequestsRecord,
  type RequestDraft,
} from '../store/records';
import { removeSentRequest, replaceSentRequests, saveSentRequest } from '../store/sentRequests';
import { getRefusalOrThrow } from './refusal';
import type { SyncDependencies } from './syncDependencies';

/** Replaces the offline copy with the server's list. */
export async function refreshSentRequests({ api, store }: SyncDependencies): Promise<void> {
  while (true) {
    const copyAtStart = store.readRecord(sentRequestsRecord);
    const requests = await getResponseBody(api.GET('/help-requests'));
    // A list that the server read before a concurrent write would undo that write.
    if (store.readRecord(sentRequestsRecord) === copyAtStart) {
      return replaceSentRequests(store, requests);
    }
  }
}

/** After a refusal, `draft` is editable again and carries the server's field errors. */
export async function sendDraft(
  { api, store }: SyncDependencies,
  draft: RequestDraft,
): Promise<void> {
  const { id, type, name, phone, text, propertyId } = draft;
  const consentedAt = store.readRecord(consentedAtRecord);
  const body = { id, type, name, phone, text, propertyId, consentedAt };
  try {
    saveSentRequest(store, await getResponseBody(api.POST('/help-requests', { body })));
  } catch (error) {
    updateItem(store, requestDraftsRecord, id, {
      isQueued: false,
      refusal: getRefusalOrThrow(error),
    });
  }
}

export async function closeRequest({ api, store }: SyncDependencies, id: string): Promise<void> {
  const call = api.POST('/help-requests/{id}/close', { params: { path: { id } } });
  saveSentRequest(store, await getResponseBody(call));
}

/** Closes and deletes a request. One that a specialist has already taken returns to the list. */
export async function sendDeletion(dependencies: SyncDependencies, id: string): Promise<void> {
  const { api, store } = dependencies;
  try {
    await closeRequest(dependencies, id);
    const { response } = await api.DELETE('/help-requests/{id}', { params: { path: { id } } });
    if (response.status !== 204) throw new ApiError('unreachable', response.status);
    removeSentRequest(store, id);
  } catch (error) {
    if (getRefusalOrThrow(error).code === 'not_found') removeSentRequest(store, id);
    else await refreshSentRequests(dependencies);
  }
  removeItem(store, queuedDeletionsRecord, id);
}

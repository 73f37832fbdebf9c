import { findById } from '../store/listRecords';
import { queuedDeletionsRecord, requestDraftsRecord, unsentRepliesRecord } from '../store/records';
import { sendDeletion, sendDraft } from './requestCalls';
import type { SendTask } from './SendQueue';
import { sendReply } from './sendReply';
import type { SyncDependencies } from './syncDependencies';

/** Returns a task for each stored item that waits for the server. */
export function listSendTasks(dependencies: SyncDependencies): SendTask[] {
  const { store } = dependencies;
  const drafts = store.readRecord(requestDraftsRecord);

  const draftTasks = drafts
    .filter((draft) => draft.isQueued)
    .map<SendTask>((draft) => ({
      id: draft.id,
      orderingKey: draft.id,
      send: () => sendDraft(dependencies, draft),
    }));

  const replyTasks = store
    .readRecord(unsentRepliesRecord)
    .filter((reply) => reply.refusal === null && findById(drafts, reply.requestId) === undefined)
    .map<SendTask>((reply) => ({
      id: reply.id,
      // Text messages keep their order, but do not wait for a slow or failing upload.
      orderingKey: reply.attachments.length === 0 ? reply.requestId : reply.id,
      send: (attempt) => sendReply(dependencies, reply, attempt),
    }));

  const deletionTasks = store.readRecord(queuedDeletionsRecord).map<SendTask>(({ id }) => ({
    id,
    // The draft's own key: a deletion must not overtake the call that creates the request.
    orderingKey: id,
    send: () => sendDeletion(dependencies, id),
  }));

  return [...draftTasks, ...replyTasks, ...deletionTasks];
}

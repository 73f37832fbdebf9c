import { getResponseBody } from '@/api';
import { updateItem } from '../store/listRecords';
import { unsentRepliesRecord, type Refusal, type UnsentReply } from '../store/records';
import { saveSentRequest } from '../store/sentRequests';
import { uploadAttachment } from './fileTransfers';
import { getRefusalOrThrow } from './refusal';
import { refreshSentRequests } from './requestCalls';
import type { Attempt } from './SendQueue';
import type { SyncDependencies } from './syncDependencies';

const MISSING_FILE_REFUSAL: Refusal = { code: 'local_file_missing', fieldErrors: {} };
const STALE_COPY_CODES = ['request_ended', 'not_found'];

/** Uploads the files of `reply`, then posts it. A refused reply stays stored with the reason. */
export async function sendReply(
  dependencies: SyncDependencies,
  reply: UnsentReply,
  attempt: Attempt,
): Promise<void> {
  const { store, attachmentFiles } = dependencies;
  const isFileMissing = reply.attachments.some(
    (file) =>
      !reply.uploadedFileIds.includes(file.id) && attachmentFiles.findFileUri(file) === null,
  );
  if (isFileMissing) {
    return updateItem(store, unsentRepliesRecord, reply.id, { refusal: MISSING_FILE_REFUSAL });
  }

  try {
    await uploadFiles(dependencies, reply, attempt);
    await postReply(dependencies, reply);
  } catch (error) {
    const refusal = getRefusalOrThrow(error);
    if (refusal.fieldErrors.attachments === 'not_found') {
      // The server purges uploads that no reply references, so the retry repeats them.
      updateItem(store, unsentRepliesRecord, reply.id, { uploadedFileIds: [] });
      // Or a canceled reply has delivered the files, and the refresh removes them from this one.
      await refreshSentRequests(dependencies);
      throw error;
    }
    if (STALE_COPY_CODES.includes(refusal.code)) await refreshSentRequests(dependencies);
    updateItem(store, unsentRepliesRecord, reply.id, { refusal });
  }
}

async function uploadFiles(
  dependencies: SyncDependencies,
  reply: UnsentReply,
  { signal, reportProgress }: Attempt,
): Promise<void> {
  const totalBytes = reply.attachments.reduce((sum, file) => sum + file.sizeBytes, 0);
  let { uploadedFileIds } = reply;
  let uploadedBytes = 0;
  for (const file of reply.attachments) {
    if (!uploadedFileIds.includes(file.id)) {
      await uploadAttachment(dependencies, reply.requestId, file, {
        signal,
        onProgress: (transferredBytes) =>
          reportProgress((uploadedBytes + transferredBytes) / totalBytes),
      });
      if (signal.aborted) throw new Error(`Sending the reply with id=${reply.id} was aborted`);
      uploadedFileIds = [...uploadedFileIds, file.id];
      updateItem(dependencies.store, unsentRepliesRecord, reply.id, { uploadedFileIds });
    }
    uploadedBytes += file.sizeBytes;
    reportProgress(uploadedBytes / totalBytes);
  }
}

async function postReply({ api, store }: SyncDependencies, reply: UnsentReply): Promise<void> {
  const attachments = reply.attachments.map(({ id, fileName }) => ({ id, fileName }));
  const call = api.POST('/help-requests/{id}/replies', {
    params: { path: { id: reply.requestId } },
    body: { id: reply.id, text: reply.text, attachments },
  });
  saveSentRequest(store, await getResponseBody(call));
}

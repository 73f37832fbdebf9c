import { ApiError, DEVICE_ID_HEADER, REQUEST_TIMEOUT_MS } from '@/api';
import type { AttachmentFile, TransferOptions } from '@/native/attachments/AttachmentFiles';
import type { SyncDependencies } from './syncDependencies';

/** Upload progress counts bytes handed to the socket, whose buffer drains slowly on a weak link. */
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

type TransferControls = Pick<TransferOptions, 'signal' | 'onProgress'>;

/** Rejects with an `ApiError` unless our server confirms that it has stored the file. */
export async function uploadAttachment(
  dependencies: SyncDependencies,
  requestId: string,
  file: AttachmentFile,
  controls: TransferControls,
): Promise<void> {
  const endpoint = getEndpoint(dependencies, requestId, file);
  const { status, body } = await runWithStallTimeout(
    (timedControls) =>
      dependencies.attachmentFiles.uploadFile(file, { ...endpoint, ...timedControls }),
    UPLOAD_STALL_TIMEOUT_MS,
    controls,
  );
  if (status !== 204) throw ApiError.fromResponse(status, body);
}

export function downloadAttachment(
  dependencies: SyncDependencies,
  requestId: string,
  file: AttachmentFile,
): Promise<void> {
  const endpoint = getEndpoint(dependencies, requestId, file);
  return runWithStallTimeout(
    (timedControls) =>
      dependencies.attachmentFiles.downloadFile(file, { ...endpoint, ...timedControls }),
    REQUEST_TIMEOUT_MS,
  );
}

function getEndpoint(
  { apiUrl, store }: SyncDependencies,
  requestId: string,
  file: AttachmentFile,
): Pick<TransferOptions, 'url' | 'headers'> {
  return {
    url: `${apiUrl}/help-requests/${requestId}/attachments/${file.id}`,
    headers: { [DEVICE_ID_HEADER]: store.deviceId },
  };
}

/** Aborts the transfer after `timeoutMs` without progress. A slow transfer can take any time. */
async function runWithStallTimeout<Result>(
  startTransfer: (controls: TransferControls) => Promise<Result>,
  timeoutMs: number,
  callerControls?: TransferControls,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);
  callerControls?.signal.addEventListener('abort', abortTransfer);

  function handleProgress(transferredBytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
    callerControls?.onProgress(transferredBytes);
  }

  try {
    return await startTransfer({ signal: controller.signal, onProgress: handleProgress });
  } catch {
    throw new ApiError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type {
  AttachmentFile,
  AttachmentFiles,
  TransferOptions,
  UploadResponse,
} from './AttachmentFiles';
import {
  deleteAllFiles,
  deleteFile,
  findCopy,
  getCacheRoot,
  getCopy,
  listFileIds,
  moveFileToCache,
  storeCopy,
} from './localCopies';
import { pickFiles } from './pickFiles';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const deviceAttachmentFiles: AttachmentFiles = {
  pickFiles,
  findFileUri: (file) => findCopy(file)?.uri ?? null,
  uploadFile,
  downloadFile,
  openFile,
  moveFileToCache,
  listFileIds,
  deleteFile,
  deleteAllFiles,
};

async function uploadFile(
  file: AttachmentFile,
  { url, headers, signal, onProgress }: TransferOptions,
): Promise<UploadResponse> {
  return getCopy(file).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // An iOS background session waits for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

async function downloadFile(
  file: AttachmentFile,
  { url, headers, signal, onProgress }: TransferOptions,
): Promise<void> {
  // Android writes straight to the destination, so an interrupted download leaves part of a file.
  const partialFile = new File(getCacheRoot(), file.id, 'download.part');
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  const download = await File.downloadFileAsync(url, partialFile, {
    headers,
    signal,
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  // A captive portal answers with its own page and status 200.
  if (download.size !== file.sizeBytes) {
    throw new Error(`Downloaded ${download.size} bytes, expected sizeBytes=${file.sizeBytes}`);
  }
  await storeCopy(getCacheRoot(), file, download);
}

async function openFile(file: AttachmentFile): Promise<void> {
  const copy = getCopy(file);
  if (Platform.OS === 'ios') return shareAsync(copy.uri);
  // Android's share sheet lists apps that send a file, not apps that display it.
  await startActivityAsync('android.intent.action.VIEW', {
    data: copy.contentUri,
    type: file.contentType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

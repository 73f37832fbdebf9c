import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import { MAX_FILE_BYTES, MAX_FILES_PER_REPLY } from './requestRules';

export interface RejectedFile {
  file: AttachmentFile;
  reason: 'empty' | 'tooLarge' | 'tooMany';
}

interface FileSelection {
  attachments: AttachmentFile[];
  rejectedFiles: RejectedFile[];
}

/** Appends to `attachedFiles` each of the `pickedFiles` that is within a reply's limits. */
export function addPickedFiles(
  attachedFiles: AttachmentFile[],
  pickedFiles: AttachmentFile[],
): FileSelection {
  const attachments = [...attachedFiles];
  const rejectedFiles: RejectedFile[] = [];
  for (const file of pickedFiles) {
    if (file.sizeBytes === 0) {
      rejectedFiles.push({ file, reason: 'empty' });
    } else if (file.sizeBytes > MAX_FILE_BYTES) {
      rejectedFiles.push({ file, reason: 'tooLarge' });
    } else if (attachments.length >= MAX_FILES_PER_REPLY) {
      rejectedFiles.push({ file, reason: 'tooMany' });
    } else {
      attachments.push(file);
    }
  }
  return { attachments, rejectedFiles };
}

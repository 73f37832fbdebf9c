import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraPermissionError, type AttachmentSource } from '@/native/attachments/AttachmentFiles';
import { useServices } from '@/services';
import { useUserStore } from '@/storage';
import { isPhoto } from '../../fileFormat';
import { addPickedFiles, type RejectedFile } from '../../fileSelection';
import type { Message } from '../../messages';
import { MAX_FILE_MEGABYTES, MAX_FILES_PER_REPLY } from '../../requestRules';
import { getReplyDraft, updateReplyDraft } from '../../store/unsentReplies';

interface PickerProblem {
  message: string;
  needsPermission?: boolean;
}

interface FilePicker {
  /** The source whose files are being selected or re-encoded. */
  activeSource: AttachmentSource | null;
  problem: PickerProblem | null;
  pickFiles: (source: AttachmentSource) => Promise<void>;
  clearProblem: () => void;
}

/** Adds the files that the user picks to the composer of the request with `requestId`. */
export function useFilePicker(requestId: string, messages: Message[]): FilePicker {
  const { t } = useTranslation();
  const store = useUserStore();
  const { attachmentFiles } = useServices();
  const [activeSource, setActiveSource] = useState<AttachmentSource | null>(null);
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  async function attachFiles(source: AttachmentSource): Promise<RejectedFile[]> {
    const draft = getReplyDraft(store, requestId);
    const ownMessages = [...messages.filter((message) => message.isOwn), draft];
    const photoCount = ownMessages.flatMap((message) => message.attachments).filter(isPhoto).length;
    const pickedFiles = await attachmentFiles.pickFiles(source, {
      maxCount: MAX_FILES_PER_REPLY - draft.attachments.length,
      getPhotoName: (index) =>
        t('help.attachments.photoFileName', { number: photoCount + index + 1 }),
    });

    // The draft is read again, because the user can change it while photos are re-encoded.
    const { attachments, rejectedFiles } = addPickedFiles(
      getReplyDraft(store, requestId).attachments,
      pickedFiles,
    );
    updateReplyDraft(store, requestId, { attachments });
    rejectedFiles.forEach(({ file }) => attachmentFiles.deleteFile(file.id));
    return rejectedFiles;
  }

  async function pickFiles(source: AttachmentSource): Promise<void> {
    setActiveSource(source);
    try {
      setProblem(describeRejectedFiles(t, await attachFiles(source)));
    } catch (error) {
      const needsPermission = error instanceof CameraPermissionError;
      setProblem({
        message: t(needsPermission ? 'help.composer.cameraDenied' : 'help.composer.pickFailed'),
        needsPermission,
      });
    }
    setActiveSource(null);
  }

  return { activeSource, problem, pickFiles, clearProblem: () => setProblem(null) };
}

function describeRejectedFiles(
  t: TFunction,
  [first, ...others]: RejectedFile[],
): PickerProblem | null {
  if (first === undefined) return null;
  const message = t(`help.composer.rejectedFile.${first.reason}`, {
    fileName: first.file.fileName,
    maxCount: MAX_FILES_PER_REPLY,
    maxMegabytes: MAX_FILE_MEGABYTES,
  });
  if (others.length === 0) return { message };
  return {
    message: `${message} ${t('help.composer.otherRejectedFiles', { count: others.length })}`,
  };
}

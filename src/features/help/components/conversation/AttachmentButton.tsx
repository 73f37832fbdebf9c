import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import { PhotoViewer, Spinner, SpringPressable, Text, useToast } from '@/ui';
import { formatFileSize, isPhoto } from '../../fileFormat';
import { downloadAttachment } from '../../sync/fileTransfers';
import { useSyncDependencies } from '../../sync/syncDependencies';
import { FileThumbnail } from '../FileThumbnail';

interface AttachmentButtonProps {
  requestId: string;
  file: AttachmentFile;
  isOwn: boolean;
  /** Whether the server has deleted the file. A local copy still opens. */
  isExpired: boolean;
}

/** Downloads the file on the first press. A photo opens in the app, and a PDF in another app. */
export function AttachmentButton({
  requestId,
  file,
  isOwn,
  isExpired,
}: AttachmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const dependencies = useSyncDependencies();
  const { attachmentFiles } = dependencies;
  const [uri, setUri] = useState(() => attachmentFiles.findFileUri(file));
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isUnavailable = isExpired && uri === null;
  const caption = isUnavailable ? t('help.attachments.expired') : formatFileSize(t, file.sizeBytes);

  const download = useMutation({
    mutationFn: async () => {
      // The system can evict a cached copy at any time.
      if (attachmentFiles.findFileUri(file) === null) {
        await downloadAttachment(dependencies, requestId, file);
      }
    },
    onError: () => showToast(t('help.attachments.downloadFailed'), { intent: 'error' }),
  });

  function openCopy(): void {
    setUri(attachmentFiles.findFileUri(file));
    if (isPhoto(file)) return setIsViewerOpen(true);
    attachmentFiles
      .openFile(file)
      .catch(() => showToast(t('help.attachments.openFailed'), { intent: 'error' }));
  }

  return (
    <>
      <SpringPressable
        accessibilityLabel={t('help.attachments.open', { fileName: file.fileName })}
        accessibilityHint={caption}
        aria-busy={download.isPending}
        disabled={isUnavailable || download.isPending}
        // A callback passed to `mutate` is skipped once the user has left the screen.
        onPress={() => download.mutate(undefined, { onSuccess: openCopy })}
        className="flex-row items-center gap-2.5 py-0.5"
      >
        {download.isPending ? (
          <View className="h-11 w-11 items-center justify-center rounded-control bg-primary-container">
            <Spinner tone="onPrimaryContainer" />
          </View>
        ) : (
          <FileThumbnail file={file} uri={uri} />
        )}
        <View className="shrink">
          <Text
            variant="label"
            weight="semibold"
            tone={isOwn ? 'onPrimary' : 'onSurface'}
            numberOfLines={2}
          >
            {file.fileName}
          </Text>
          <Text variant="caption" tone={isOwn ? 'onPrimary' : 'onSurfaceSubtle'}>
            {caption}
          </Text>
        </View>
      </SpringPressable>
      {isViewerOpen && uri !== null && (
        <PhotoViewer photos={[{ uri }]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

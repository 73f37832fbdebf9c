import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import { useServices } from '@/services';
import { IconButton, Text } from '@/ui';
import { formatFileSize } from '../../fileFormat';
import { FileThumbnail } from '../FileThumbnail';

interface AttachedFileListProps {
  files: AttachmentFile[];
  onChange: (files: AttachmentFile[]) => void;
}

export function AttachedFileList({ files, onChange }: AttachedFileListProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {files.map((file) => (
        <AttachedFile
          key={file.id}
          file={file}
          onRemove={() => onChange(files.filter((other) => other !== file))}
        />
      ))}
    </ScrollView>
  );
}

function AttachedFile({
  file,
  onRemove,
}: {
  file: AttachmentFile;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { attachmentFiles } = useServices();
  const [uri] = useState(() => attachmentFiles.findFileUri(file));
  return (
    <View className="flex-row items-center rounded-card bg-surface-variant py-1.5 pl-1.5">
      <FileThumbnail file={file} uri={uri} />
      <View className="max-w-36 pl-2">
        <Text variant="label" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" tone="onSurfaceSubtle">
          {formatFileSize(t, file.sizeBytes)}
        </Text>
      </View>
      <IconButton
        icon="close"
        tone="onSurfaceVariant"
        label={t('help.attachments.remove', { fileName: file.fileName })}
        onPress={onRemove}
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { conversation } from '@/i18n/ru/help/conversation';
import { useUserStore } from '@/storage';
import { Text, TextButton } from '@/ui';
import type { Refusal, UnsentReply } from '../../store/records';
import { moveReplyToComposer } from '../../store/unsentReplies';
import { useSendProgress, useSendQueue } from '../../sync/HelpSyncProvider';
import { ProgressBar } from '../ProgressBar';

type RefusalReason = keyof typeof conversation.refusals;

const REASONS_BY_CODE: Record<string, RefusalReason> = {
  request_ended: 'ended',
  payload_too_large: 'tooLarge',
  unsupported_media_type: 'unsupported',
  local_file_missing: 'missing',
};

function getRefusalReason({ code, fieldErrors }: Refusal): RefusalReason {
  if (Object.values(fieldErrors).includes('too_many')) return 'limit';
  return REASONS_BY_CODE[code] ?? 'other';
}

interface UnsentReplyStatusProps {
  reply: UnsentReply;
  hasComposer: boolean;
}

/** The line under an undelivered reply: its progress or its problem, and what the user can do. */
export function UnsentReplyStatus({ reply, hasComposer }: UnsentReplyStatusProps): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const queue = useSendQueue();
  const progress = useSendProgress(reply.id);
  const { refusal } = reply;
  const isUploading = progress !== null && progress < 1 && reply.attachments.length > 0;

  function getStatusText(): string {
    if (refusal) return t(`help.conversation.refusals.${getRefusalReason(refusal)}`);
    if (isUploading) {
      return t('help.conversation.uploading', { percent: Math.floor(progress * 100) });
    }
    return t(progress === null ? 'help.conversation.queued' : 'help.conversation.sending');
  }

  function cancelReply(): void {
    moveReplyToComposer(store, reply.id);
    queue.abortTask(reply.id);
  }

  return (
    <View className="max-w-[85%] self-end px-1">
      {isUploading && <ProgressBar fraction={progress} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        <Text
          variant="caption"
          tone={refusal ? 'error' : 'onSurfaceSubtle'}
          className="shrink text-right"
        >
          {getStatusText()}
        </Text>
        {hasComposer && (progress === null || isUploading) && (
          <View className="-my-2 flex-row gap-4">
            {!refusal && !isUploading && (
              <TextButton label={t('help.conversation.retry')} onPress={() => queue.flush()} />
            )}
            <TextButton
              label={t(refusal ? 'help.conversation.edit' : 'help.conversation.cancel')}
              onPress={cancelReply}
            />
          </View>
        )}
      </View>
    </View>
  );
}

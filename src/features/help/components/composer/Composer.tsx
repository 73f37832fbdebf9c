import { openSettings } from 'expo-linking';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '@/lib/fieldSchemas';
import { countCodePoints } from '@/lib/text';
import type { AttachmentSource } from '@/native/attachments/AttachmentFiles';
import { playSelectionHaptic } from '@/native/haptics';
import { useRecordSelector, useUserStore } from '@/storage';
import { ActionBar, IconButton, Notice, TextInput } from '@/ui';
import type { Message } from '../../messages';
import { MAX_FILES_PER_REPLY } from '../../requestRules';
import { findById } from '../../store/listRecords';
import { replyDraftsRecord } from '../../store/records';
import {
  EMPTY_CONTENT,
  isBlank,
  submitReplyDraft,
  updateReplyDraft,
  type ReplyContent,
} from '../../store/unsentReplies';
import { useSendQueue } from '../../sync/HelpSyncProvider';
import { AttachedFileList } from './AttachedFileList';
import { SourcePicker } from './SourcePicker';
import { useFilePicker } from './useFilePicker';

interface ComposerProps {
  requestId: string;
  /** The conversation so far; new photos continue its numbering. */
  messages: Message[];
}

/** Writes a reply. Its text and files are stored on every change, so they survive a restart. */
export function Composer({ requestId, messages }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const queue = useSendQueue();
  const { activeSource, problem, pickFiles, clearProblem } = useFilePicker(requestId, messages);
  const [areSourcesVisible, setAreSourcesVisible] = useState(false);
  const draft = useRecordSelector(
    replyDraftsRecord,
    (drafts) => findById(drafts, requestId) ?? EMPTY_CONTENT,
  );
  const limitError = getLimitError(t, draft);
  const canSend = !isBlank(draft) && limitError === null && activeSource === null;

  function toggleSources(): void {
    clearProblem();
    setAreSourcesVisible(!areSourcesVisible);
  }

  async function selectSource(source: AttachmentSource): Promise<void> {
    await pickFiles(source);
    setAreSourcesVisible(false);
  }

  function sendReply(): void {
    submitReplyDraft(store, requestId);
    queue.flush();
    clearProblem();
    playSelectionHaptic();
  }

  return (
    <ActionBar>
      {problem && (
        <Notice
          intent="warning"
          message={problem.message}
          action={
            problem.needsPermission
              ? { label: t('help.composer.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      )}
      {limitError !== null && <Notice intent="error" message={limitError} />}
      {areSourcesVisible && <SourcePicker activeSource={activeSource} onSelect={selectSource} />}
      {draft.attachments.length > 0 && (
        <AttachedFileList
          files={draft.attachments}
          onChange={(attachments) => updateReplyDraft(store, requestId, { attachments })}
        />
      )}
      <View className="-ml-3 flex-row items-end">
        <IconButton
          icon={areSourcesVisible ? 'close' : 'attach'}
          tone="onSurfaceVariant"
          label={t(areSourcesVisible ? 'help.composer.hideSources' : 'help.composer.attach')}
          disabled={!areSourcesVisible && draft.attachments.length >= MAX_FILES_PER_REPLY}
          onPress={toggleSources}
        />
        <TextInput
          accessibilityLabel={t('help.composer.placeholder')}
          placeholder={t('help.composer.placeholder')}
          value={draft.text}
          onChangeText={(text) => updateReplyDraft(store, requestId, { text })}
          multiline
          textAlignVertical="center"
          className="mr-2 max-h-32 min-h-11 flex-1 rounded-[22px] border border-outline bg-surface-variant px-4 py-2.5"
        />
        <IconButton
          icon="arrow-up"
          variant={canSend ? 'filled' : 'tonal'}
          label={t('help.composer.send')}
          disabled={!canSend}
          onPress={sendReply}
        />
      </View>
    </ActionBar>
  );
}

function getLimitError(t: TFunction, { text, attachments }: ReplyContent): string | null {
  const length = countCodePoints(text.trim());
  if (length > MAX_TEXT_LENGTH) {
    return t('help.composer.longText', { length, max: MAX_TEXT_LENGTH });
  }
  if (attachments.length > MAX_FILES_PER_REPLY) {
    return t('help.composer.tooManyFiles', { maxCount: MAX_FILES_PER_REPLY });
  }
  return null;
}

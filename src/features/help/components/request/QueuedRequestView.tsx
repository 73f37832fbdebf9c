import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserStore } from '@/storage';
import { ActionBar, Button, ConfirmedAction, Notice, ScrollBody, TextButton } from '@/ui';
import { listMessages } from '../../messages';
import { useUnsentReplies } from '../../queries';
import { getDraftHref } from '../../routes';
import type { RequestDraft } from '../../store/records';
import { replaceQueuedDraft } from '../../store/requestDrafts';
import { useSendProgress, useSendQueue } from '../../sync/HelpSyncProvider';
import { QUEUED_STEPS } from '../../timeline';
import { MessageList } from '../conversation/MessageList';
import { AttachedProperty } from './AttachedProperty';
import { DeleteRequestButton } from './DeleteRequestButton';
import { TimelineCard } from './TimelineCard';

/** A submitted request that the server has not confirmed yet. */
export function QueuedRequestView({ draft }: { draft: RequestDraft }): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const queue = useSendQueue();
  const unsentReplies = useUnsentReplies(draft.id);
  const isSending = useSendProgress(draft.id) !== null;

  function editDraft(): void {
    router.replace(getDraftHref(replaceQueuedDraft(store, draft)));
    queue.flush();
  }

  const actions = (
    <>
      <ConfirmedAction
        title={t('help.request.edit.title')}
        message={t('help.request.edit.message')}
        confirmLabel={t('help.request.edit.confirm')}
        onConfirm={editDraft}
      >
        {(openSheet) => (
          <TextButton
            icon="create-outline"
            label={t('help.request.edit.label')}
            onPress={openSheet}
          />
        )}
      </ConfirmedAction>
      <DeleteRequestButton requestId={draft.id} message={t('help.request.delete.queuedMessage')} />
    </>
  );

  return (
    <>
      <ScrollBody>
        <Notice
          icon={isSending ? 'cloud-upload-outline' : 'time-outline'}
          title={t(isSending ? 'help.request.queued.sendingTitle' : 'help.request.queued.title')}
          message={t('help.request.queued.message')}
        />
        <TimelineCard type={draft.type} steps={QUEUED_STEPS} actions={actions} />
        <AttachedProperty propertyId={draft.propertyId} propertyName={null} />
        <MessageList requestId={draft.id} messages={listMessages(draft, unsentReplies)} />
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('help.request.queued.retry')}
          loading={isSending}
          onPress={() => queue.flush()}
        />
      </ActionBar>
    </>
  );
}

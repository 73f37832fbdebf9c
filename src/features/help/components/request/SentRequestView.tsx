import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/lib/phone';
import { useUserStore } from '@/storage';
import { Notice } from '@/ui';
import { listMessages } from '../../messages';
import { useUnsentReplies } from '../../queries';
import { isClosable, isDeletable, isEnded, parseRequestState } from '../../requestRules';
import { markAsRead } from '../../store/readMarks';
import type { SentRequest } from '../../store/records';
import { listStateSteps } from '../../timeline';
import { Composer } from '../composer/Composer';
import { ConversationScrollView } from '../conversation/ConversationScrollView';
import { MessageList } from '../conversation/MessageList';
import { AttachedProperty } from './AttachedProperty';
import { CloseRequestButton } from './CloseRequestButton';
import { DeleteRequestButton } from './DeleteRequestButton';
import { EndedRequestBar } from './EndedRequestBar';
import { FileExpiryNote } from './FileExpiryNote';
import { TimelineCard } from './TimelineCard';

export function SentRequestView({ request }: { request: SentRequest }): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const { id, state, replies, filesExpireAt } = request;
  const unsentReplies = useUnsentReplies(id);
  const messages = listMessages(request, unsentReplies);
  const [openedAtMs] = useState(Date.now);
  const areFilesExpired = filesExpireAt !== null && Date.parse(filesExpireAt) <= openedAtMs;
  const isAwaitingAnswer = isClosable(state) && replies.every((reply) => reply.author === 'user');
  const isAwaitingDocuments =
    state === 'documents_needed' && unsentReplies.length === 0 && replies.at(-1)?.author !== 'user';

  useFocusEffect(useCallback(() => markAsRead(store, request), [store, request]));

  function renderActions(): ReactNode {
    if (isClosable(state)) return <CloseRequestButton requestId={id} />;
    if (!isDeletable(state)) return null;
    return <DeleteRequestButton requestId={id} message={t('help.request.delete.closedMessage')} />;
  }

  return (
    <>
      <ConversationScrollView replyCount={replies.length + unsentReplies.length}>
        {isAwaitingAnswer && (
          <Notice
            intent="success"
            title={t('help.request.accepted.title')}
            message={t('help.request.accepted.message', { phone: formatPhone(request.phone) })}
          />
        )}
        <TimelineCard
          type={request.type}
          steps={listStateSteps(request)}
          actions={renderActions()}
        />
        {parseRequestState(state) === 'unknown' && (
          <Notice message={t('help.request.unknownState')} />
        )}
        <AttachedProperty propertyId={request.propertyId} propertyName={request.propertyName} />
        <MessageList
          requestId={id}
          messages={messages}
          hasComposer={!isEnded(state)}
          areFilesExpired={areFilesExpired}
        />
        {replies.some((reply) => reply.attachments.length > 0) && (
          <FileExpiryNote request={request} areFilesExpired={areFilesExpired} />
        )}
        {isAwaitingDocuments && (
          <Notice icon="attach" message={t('help.request.documentsNeeded')} />
        )}
      </ConversationScrollView>
      {isEnded(state) ? (
        <EndedRequestBar request={request} />
      ) : (
        <Composer requestId={id} messages={messages} />
      )}
    </>
  );
}

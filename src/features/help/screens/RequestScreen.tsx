import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSelector } from '@/storage';
import { Screen, StackHeader } from '@/ui';
import { OfflineCopyBanner } from '../components/OfflineCopyBanner';
import { MissingRequestView } from '../components/request/MissingRequestView';
import { QueuedRequestView } from '../components/request/QueuedRequestView';
import { SentRequestView } from '../components/request/SentRequestView';
import { useRefreshQuery, useSentRequests } from '../queries';
import { getDraftHref, HELP_HREF } from '../routes';
import { findById } from '../store/listRecords';
import { queuedDeletionsRecord, requestDraftsRecord } from '../store/records';

export function RequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const refreshQuery = useRefreshQuery();
  const request = findById(useSentRequests(), id);
  const draft = useRecordSelector(requestDraftsRecord, (drafts) => findById(drafts, id));
  const deletion = useRecordSelector(queuedDeletionsRecord, (deletions) => findById(deletions, id));
  const title = request
    ? t('help.request.numberedTitle', { number: request.number })
    : t('help.request.title');

  function renderBody(): ReactNode {
    if (request) return <SentRequestView request={request} />;
    if (draft?.isQueued) return <QueuedRequestView draft={draft} />;
    // The server has refused the draft, and the form shows why.
    if (draft) return <Redirect href={getDraftHref(draft.id)} />;
    // The screen of a deleted request stays visible during the back transition.
    if (deletion) return null;
    return <MissingRequestView refreshQuery={refreshQuery} />;
  }

  return (
    <Screen>
      <StackHeader title={title} fallbackHref={HELP_HREF} />
      {request && <OfflineCopyBanner refreshQuery={refreshQuery} className="px-4 pb-3" />}
      {renderBody()}
    </Screen>
  );
}

import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePullToRefresh } from '@/api';
import { HotlineCard } from '@/features/hotline';
import { useStoredRecord } from '@/storage';
import {
  ListGroup,
  ListRow,
  Screen,
  ScrollBody,
  SectionTitle,
  TabHeader,
  type IconName,
} from '@/ui';
import { NoRequestsCard } from '../components/hub/NoRequestsCard';
import { RequestCard } from '../components/hub/RequestCard';
import { OfflineCopyBanner } from '../components/OfflineCopyBanner';
import { useRefreshQuery, useSentRequests } from '../queries';
import type { RequestType } from '../requestRules';
import { listRequestSummaries } from '../requestSummaries';
import { getNewRequestHref } from '../routes';
import { readMarksRecord, requestDraftsRecord, unsentRepliesRecord } from '../store/records';

const ENTRIES: { type: RequestType; icon: IconName; href: Href }[] = [
  { type: 'mortgage', icon: 'home-outline', href: '/guides/mortgage' },
  { type: 'repeat', icon: 'repeat-outline', href: '/guides/repeat' },
  { type: 'lawyer', icon: 'briefcase-outline', href: getNewRequestHref('lawyer') },
];

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshQuery = useRefreshQuery();
  const pullToRefresh = usePullToRefresh([refreshQuery]);
  const sentRequests = useSentRequests();
  const [drafts] = useStoredRecord(requestDraftsRecord);
  const [unsentReplies] = useStoredRecord(unsentRepliesRecord);
  const [readMarks] = useStoredRecord(readMarksRecord);
  // Every request starts on this phone, so the list is known without loading anything.
  const summaries = listRequestSummaries({ drafts, sentRequests, unsentReplies, readMarks });

  return (
    <Screen>
      <TabHeader title={t('help.title')} />
      <ScrollBody {...pullToRefresh}>
        <HotlineCard />
        <ListGroup leading="tile">
          {ENTRIES.map(({ type, icon, href }) => (
            <ListRow
              key={type}
              prominent
              icon={icon}
              title={t(`help.types.${type}`)}
              subtitle={t(`help.typeDescriptions.${type}`)}
              onPress={() => router.navigate(href)}
            />
          ))}
        </ListGroup>
        <SectionTitle prominent title={t('help.list.title')} />
        {sentRequests.length > 0 && <OfflineCopyBanner refreshQuery={refreshQuery} />}
        {summaries.length === 0 && <NoRequestsCard />}
        {summaries.map((summary) => (
          <RequestCard key={summary.id} summary={summary} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api';
import { HotlineCard } from '@/features/hotline';
import { ListGroup, ListRow } from '@/ui';
import { getLookupProgress } from '../lookupProgress';
import type { StatusLookup } from '../queries';
import { LookupErrorCard } from './LookupErrorCard';
import { LookupResultCard } from './LookupResultCard';
import { LookupSkeleton } from './LookupSkeleton';

export function LookupOutcome({ query }: { query: UseQueryResult<StatusLookup> }): ReactNode {
  const { t } = useTranslation();
  const { data: lookup, error } = query;
  if (error !== null) {
    return (
      <>
        <LookupErrorCard error={error} onRetry={() => query.refetch({ cancelRefetch: false })} />
        {hasErrorCode(error, 'not_found') && <HotlineCard />}
      </>
    );
  }
  if (lookup === undefined) return <LookupSkeleton />;

  const { kind, state } = lookup;
  const isCertificateIssued = kind === 'certificate' && ['signed', 'dispatched'].includes(state);
  return (
    <>
      <LookupResultCard lookup={lookup} />
      {getLookupProgress(kind, state).status === 'attention' && <HotlineCard />}
      {isCertificateIssued && (
        <ListGroup leading="tile">
          <ListRow
            prominent
            icon="home-outline"
            title={t('lookups.nextSteps.title')}
            subtitle={t('lookups.nextSteps.subtitle')}
            onPress={() => router.navigate('/guides/mortgage')}
          />
        </ListGroup>
      )}
    </>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api';
import { HotlineCard } from '@/features/hotline';
import { getLookupProgress } from '../lookupProgress';
import type { StatusLookup } from '../queries';
import { LookupErrorCard } from './LookupErrorCard';
import { LookupResultCard } from './LookupResultCard';
import { LookupSkeleton } from './LookupSkeleton';

interface LookupOutcomeProps {
  query: UseQueryResult<StatusLookup>;
  /** Also shown after a failed lookup, which the user will repeat later. */
  saveButton: ReactNode;
}

export function LookupOutcome({ query, saveButton }: LookupOutcomeProps): ReactNode {
  const { data: lookup, error } = query;
  if (error !== null) {
    return (
      <>
        <LookupErrorCard error={error} onRetry={() => query.refetch({ cancelRefetch: false })} />
        {saveButton}
        {hasErrorCode(error, 'not_found') && <HotlineCard />}
      </>
    );
  }
  if (lookup === undefined) return <LookupSkeleton />;
  return (
    <>
      <LookupResultCard lookup={lookup} />
      {saveButton}
      {getLookupProgress(lookup.kind, lookup.state).status === 'attention' && <HotlineCard />}
    </>
  );
}

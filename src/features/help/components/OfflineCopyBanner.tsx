import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/api';
import { useStoredRecord } from '@/storage';
import { refreshedAtRecord } from '../store/records';

interface OfflineCopyBannerProps {
  refreshQuery: UseQueryResult;
  className?: string;
}

/** The offline banner with the date of the offline copy, which outlives the query. */
export function OfflineCopyBanner({ refreshQuery, className }: OfflineCopyBannerProps): ReactNode {
  const [dataUpdatedAt] = useStoredRecord(refreshedAtRecord);
  return <OfflineBanner queries={[{ ...refreshQuery, dataUpdatedAt }]} className={className} />;
}

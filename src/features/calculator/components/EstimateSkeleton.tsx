import type { ReactNode } from 'react';
import { Card, Skeleton, SkeletonGroup } from '@/ui';

export function EstimateSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card className="gap-3.5">
        <Skeleton className="h-4 w-32 rounded-small" />
        <Skeleton className="h-9 w-48 rounded-small" />
        <Skeleton className="h-3 rounded-full" />
        <Skeleton className="h-4 rounded-small" />
        <Skeleton className="h-4 rounded-small" />
        <Skeleton className="h-14 rounded-control" />
      </Card>
    </SkeletonGroup>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/ui';

function SummarySkeleton({ className }: { className?: string }): ReactNode {
  return (
    <View className={className}>
      <Skeleton className="h-6 w-1/2 rounded-small" />
      <Skeleton className="mt-3 h-4 w-2/3 rounded-small" />
      <Skeleton className="mt-2 h-4 w-4/5 rounded-small" />
    </View>
  );
}

export function PropertyCardsSkeleton(): ReactNode {
  return (
    <View className="gap-3 pt-4">
      <Skeleton className="h-4 w-28 rounded-small" />
      {[0, 1].map((index) => (
        <Card key={index} padded={false}>
          <Skeleton className="aspect-[3/2] w-full" />
          <SummarySkeleton className="p-4" />
        </Card>
      ))}
    </View>
  );
}

export function PropertyRowsSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-4">
      {[0, 1, 2].map((index) => (
        <Card key={index} padded={false} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="h-24 w-24 rounded-control" />
          <SummarySkeleton className="flex-1" />
        </Card>
      ))}
    </View>
  );
}

export function PropertyDetailSkeleton(): ReactNode {
  return (
    <View className="gap-4 px-4">
      <Skeleton className="aspect-[3/2] w-full rounded-card" />
      <SummarySkeleton />
      <Skeleton className="h-16 rounded-card" />
      <Skeleton className="h-36 rounded-card" />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/ui';

function TextSkeleton({ className }: { className?: string }): ReactNode {
  return (
    <View className={className}>
      <Skeleton className="h-3 w-20 rounded-full" />
      <Skeleton className="mt-3 h-4 rounded-full" />
      <Skeleton className="mt-2.5 h-4 w-2/3 rounded-full" />
    </View>
  );
}

export function NewsListSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-4">
      <Card padded={false}>
        <Skeleton className="aspect-video" />
        <TextSkeleton className="p-4" />
      </Card>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <TextSkeleton className="flex-1" />
          <Skeleton className="h-[84px] w-[84px] rounded-control" />
        </Card>
      ))}
    </View>
  );
}

export function ArticleSkeleton(): ReactNode {
  return (
    <Card padded={false} className="mx-4">
      <Skeleton className="aspect-video" />
      <TextSkeleton className="p-4" />
      <View className="gap-3 p-4">
        {[0, 1, 2, 3, 4].map((index) => (
          <Skeleton key={index} className="h-3 rounded-full" />
        ))}
      </View>
    </Card>
  );
}

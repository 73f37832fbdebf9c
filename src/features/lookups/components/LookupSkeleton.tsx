import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/ui';

export function LookupSkeleton(): ReactNode {
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-control" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-4/5 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-[26px] w-[26px] rounded-full" />
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

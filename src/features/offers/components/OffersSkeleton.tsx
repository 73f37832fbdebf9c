import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/ui';

const CARD_COUNT = 3;

export function OffersSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-5 w-40 rounded-small" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3.5">
          <View className="mb-3 flex-row justify-between">
            <Skeleton className="h-6 w-36 rounded-small" />
            <Skeleton className="h-7 w-16 rounded-small" />
          </View>
          <Skeleton className="h-4 rounded-small" />
          <Skeleton className="h-4 rounded-small" />
          <Skeleton className="h-4 w-2/3 rounded-small" />
        </Card>
      ))}
    </View>
  );
}

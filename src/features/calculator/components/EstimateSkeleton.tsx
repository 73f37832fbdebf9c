import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Skeleton } from '@/ui';

export function EstimateSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('network.loading')}>
      <Card className="gap-3.5">
        <Skeleton className="h-4 w-32 rounded-small" />
        <Skeleton className="h-9 w-48 rounded-small" />
        <Skeleton className="h-3 rounded-full" />
        <Skeleton className="h-4 rounded-small" />
        <Skeleton className="h-4 rounded-small" />
        <Skeleton className="h-14 rounded-control" />
      </Card>
    </View>
  );
}

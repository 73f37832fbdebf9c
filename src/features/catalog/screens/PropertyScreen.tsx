import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/api';
import { EmptyState, Screen, StackHeader } from '@/ui';
import { PropertyDetail } from '../components/PropertyDetail';
import { PropertyDetailSkeleton } from '../components/skeletons';
import { useProperties } from '../queries';

export function PropertyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isFetching, isFetchedAfterMount, refetch } = useProperties();
  const property = data?.find((candidate) => candidate.id === id);

  // A link can be newer than the cached catalog, so only a fresh one proves a property absent.
  const needsRefetch = data !== undefined && property === undefined && !isFetchedAfterMount;
  const isCatalogFresh = isFetchedAfterMount && !isFetching && error === null;
  useEffect(() => {
    if (needsRefetch) void refetch({ cancelRefetch: false });
  }, [needsRefetch, refetch]);

  if (property) return <PropertyDetail key={property.id} property={property} />;
  return (
    <Screen>
      <StackHeader title={t('catalog.property.title')} />
      <QueryContent
        query={{
          data: isCatalogFresh ? data : undefined,
          error: isFetching ? null : error,
          refetch,
        }}
        skeleton={<PropertyDetailSkeleton />}
      >
        {() => (
          <EmptyState
            icon="business-outline"
            title={t('catalog.missing.title')}
            message={t('catalog.missing.message')}
            action={{ label: t('catalog.openCatalog'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

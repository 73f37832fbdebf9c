import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/ui';
import { useProperties } from '../queries';

/** The association has published no property yet. */
export function EmptyCatalogState(): ReactNode {
  const { t } = useTranslation();
  const { isFetching, refetch } = useProperties();
  return (
    <EmptyState
      icon="business-outline"
      title={t('catalog.empty.title')}
      message={t('catalog.empty.message')}
    >
      <Button
        variant="secondary"
        label={t('network.refresh')}
        loading={isFetching}
        onPress={refetch}
        className="px-7"
      />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Text } from '@/ui';
import type { CatalogCriteria } from '../catalogIndex';
import type { CatalogFilters } from '../useCatalogFilters';

interface NoMatchesProps {
  filters: CatalogFilters;
  /** Renders a card that fits over the map. */
  compact?: boolean;
}

function getLikelyCause({
  searchQuery,
  maxPriceRub,
}: CatalogCriteria): 'search' | 'budget' | 'filters' {
  if (searchQuery.trim() !== '') return 'search';
  return maxPriceRub === null ? 'filters' : 'budget';
}

export function NoMatches({ filters, compact = false }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const title = t('catalog.noMatches.title');
  const message = t(`catalog.noMatches.${getLikelyCause(filters.criteria)}`);
  const action = { label: t('catalog.noMatches.reset'), onPress: filters.resetFilters };
  if (!compact) {
    return <EmptyState icon="search-outline" title={title} message={message} action={action} />;
  }
  return (
    <Card>
      <Text variant="subtitle" accessibilityRole="header">
        {title}
      </Text>
      <Text variant="label" tone="onSurfaceVariant" className="mb-3 mt-1">
        {message}
      </Text>
      <Button {...action} variant="secondary" />
    </Card>
  );
}

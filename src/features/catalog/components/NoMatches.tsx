import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffordability } from '@/features/calculator';
import { formatRubles } from '@/lib/numberFormat';
import { Button, Card, EmptyState, Text, TextButton } from '@/ui';
import { filterCatalog, type CatalogCriteria, type CatalogEntry } from '../catalogIndex';
import type { CatalogFilters } from '../useCatalogFilters';

interface NoMatchesProps {
  filters: CatalogFilters;
  index: CatalogEntry[];
  /** Renders a card that fits over the map. */
  compact?: boolean;
}

/** Returns the own funds with which a property would match, or null if the budget is not the cause. */
function useRequiredOwnFunds(index: CatalogEntry[], criteria: CatalogCriteria): number | null {
  const affordability = useAffordability();
  if (affordability === null || criteria.maxPriceRub === null) return null;
  const [cheapest] = filterCatalog(index, {
    ...criteria,
    maxPriceRub: null,
    sortOrder: 'priceAscending',
  });
  return cheapest ? affordability.getOwnFunds(cheapest.priceFrom) : null;
}

export function NoMatches({ filters, index, compact = false }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const ownFundsRub = useRequiredOwnFunds(index, filters.criteria);
  const hasSearchQuery = filters.criteria.searchQuery.trim() !== '';
  const title = t('catalog.noMatches.title');
  const message =
    ownFundsRub === null
      ? t(hasSearchQuery ? 'catalog.noMatches.search' : 'catalog.noMatches.filters')
      : t('catalog.noMatches.budget', { amount: formatRubles(ownFundsRub) });
  const action = { label: t('catalog.noMatches.reset'), onPress: filters.resetFilters };
  const raiseBudgetButton = ownFundsRub !== null && (
    <TextButton
      label={t('catalog.noMatches.raiseBudget')}
      onPress={() => filters.setOwnFunds(ownFundsRub)}
      className="self-center"
    />
  );

  if (!compact) {
    return (
      <EmptyState icon="search-outline" title={title} message={message} action={action}>
        {raiseBudgetButton}
      </EmptyState>
    );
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
      {raiseBudgetButton}
    </Card>
  );
}

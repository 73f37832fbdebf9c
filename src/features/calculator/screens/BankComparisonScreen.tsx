import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidOffers } from '@/features/offers';
import { formatDate } from '@/lib/dateFormat';
import { formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { playSelectionHaptic } from '@/native/haptics';
import { Screen, ScrollBody, StackHeader, Text } from '@/ui';
import { ComparisonTable } from '../components/ComparisonTable';
import { CurrentEstimate } from '../components/CurrentEstimate';

export function BankComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { dataUpdatedAt } = useValidOffers().offersQuery;

  function selectOffer(offerId: string): void {
    playSelectionHaptic();
    router.dismissTo({ pathname: '/calculator', params: { offerId } });
  }

  return (
    <Screen>
      <StackHeader title={t('calculator.comparison.title')} fallbackHref="/calculator" />
      <ScrollBody>
        <CurrentEstimate>
          {(estimate) => (
            <>
              <Text variant="label" tone="onSurfaceVariant" className="px-1">
                {t('calculator.comparison.summary', {
                  price: formatRubles(estimate.calculation.priceRub),
                  date: formatDate(dataUpdatedAt, today),
                })}
              </Text>
              <ComparisonTable estimate={estimate} onSelect={selectOffer} />
              <Text variant="caption" tone="onSurfaceSubtle" className="px-1">
                {t('calculator.comparison.hint')} {t('calculator.result.disclaimer')}
              </Text>
            </>
          )}
        </CurrentEstimate>
      </ScrollBody>
    </Screen>
  );
}

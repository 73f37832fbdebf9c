import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRubles } from '@/lib/numberFormat';
import { Button, ListGroup, ListRow, Sheet, Text } from '@/ui';
import { createAffordability } from '../affordability';
import { MIN_PRICE_RUB } from '../calculatorForm';
import type { Estimate } from '../estimate';
import { useProfileDates } from '../useProfileDates';

export function EstimateLinks({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const { calculation, participant, rankedOffers } = estimate;
  const profileDates = useProfileDates(calculation);
  // The catalog calculates from the profile, so a budget waits here until the dates are saved.
  const [pendingOwnFundsRub, setPendingOwnFundsRub] = useState<number | null>(null);

  const { getMaxPrice } = createAffordability(
    participant,
    rankedOffers.map(({ offer }) => offer),
  );
  const budgets = [...new Set([0, calculation.ownFundsRub])]
    .map((ownFundsRub) => ({ ownFundsRub, maxPriceRub: getMaxPrice(ownFundsRub) }))
    .filter(({ maxPriceRub }) => maxPriceRub >= MIN_PRICE_RUB);

  function openCatalog(ownFundsRub: number): void {
    router.navigate({ pathname: '/', params: { ownFundsRub } });
  }

  function saveDatesAndOpenCatalog(): void {
    if (pendingOwnFundsRub === null) return;
    profileDates.saveDates();
    setPendingOwnFundsRub(null);
    openCatalog(pendingOwnFundsRub);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="podium-outline"
          title={t('calculator.comparison.open')}
          value={rankedOffers.length}
          onPress={() => router.navigate('/bank-comparison')}
        />
        {calculation.loanRub > 0 && (
          <ListRow
            icon="calendar-outline"
            title={t('calculator.schedule.title')}
            onPress={() => router.navigate('/payment-schedule')}
          />
        )}
        {budgets.map(({ ownFundsRub, maxPriceRub }) => (
          <ListRow
            key={ownFundsRub}
            icon="business-outline"
            title={t('calculator.budget.properties', { price: formatRubles(maxPriceRub) })}
            subtitle={
              ownFundsRub === 0
                ? t('calculator.budget.withoutOwnFunds')
                : t('calculator.budget.withOwnFunds', { amount: formatRubles(ownFundsRub) })
            }
            onPress={() =>
              profileDates.areSaved ? openCatalog(ownFundsRub) : setPendingOwnFundsRub(ownFundsRub)
            }
          />
        ))}
      </ListGroup>
      <Sheet
        visible={pendingOwnFundsRub !== null}
        title={profileDates.question}
        onClose={() => setPendingOwnFundsRub(null)}
        footer={
          <Button
            label={t('calculator.budget.saveDatesAndOpen')}
            onPress={saveDatesAndOpenCatalog}
          />
        }
      >
        <Text tone="onSurfaceVariant">{t('calculator.budget.saveDatesMessage')}</Text>
      </Sheet>
    </>
  );
}

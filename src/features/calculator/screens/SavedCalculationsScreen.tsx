import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody, StackHeader } from '@/ui';
import { SavedCalculationCard } from '../components/SavedCalculationCard';
import { useSavedCalculations } from '../savedCalculations';

export function SavedCalculationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { calculations } = useSavedCalculations();

  return (
    <Screen>
      <StackHeader title={t('calculator.saved.title')} fallbackHref="/more" />
      <ScrollBody>
        {calculations.length === 0 && (
          <EmptyState
            icon="bookmark-outline"
            title={t('calculator.saved.empty.title')}
            message={t('calculator.saved.empty.message')}
            action={{ label: t('calculator.open'), onPress: () => router.dismissTo('/calculator') }}
          />
        )}
        {calculations.map((calculation) => (
          <SavedCalculationCard key={calculation.id} calculation={calculation} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader, useGoBack } from '@/ui';
import { CalculationNotFound } from '../components/CalculationNotFound';
import { DeleteButton } from '../components/DeleteButton';
import { SavedCalculationDetails } from '../components/SavedCalculationDetails';
import { useSavedCalculation } from '../savedCalculations';

export function SavedCalculationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const calculation = useSavedCalculation(id);
  const goBack = useGoBack('/calculations');

  return (
    <Screen>
      <StackHeader
        title={t('calculator.saved.detailTitle')}
        fallbackHref="/calculations"
        trailing={calculation && <DeleteButton calculation={calculation} onDeleted={goBack} />}
      />
      {calculation ? (
        <SavedCalculationDetails calculation={calculation} />
      ) : (
        <CalculationNotFound />
      )}
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader, useGoBack } from '@/ui';
import { CalculationNotFound } from '../components/CalculationNotFound';
import { DeleteButton } from '../components/DeleteButton';
import { SavedCalculationDetails } from '../components/SavedCalculationDetails';
import { useSavedCalculation, type SavedCalculation } from '../savedCalculations';

export function SavedCalculationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // A deleted calculation stays on screen during the back transition.
  const [deletedCalculation, setDeletedCalculation] = useState<SavedCalculation>();
  const calculation = useSavedCalculation(id) ?? deletedCalculation;
  const goBack = useGoBack('/calculations');

  function closeScreen(): void {
    setDeletedCalculation(calculation);
    goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={t('calculator.saved.detailTitle')}
        fallbackHref="/calculations"
        trailing={calculation && <DeleteButton calculation={calculation} onDeleted={closeScreen} />}
      />
      {calculation ? (
        <SavedCalculationDetails calculation={calculation} />
      ) : (
        <CalculationNotFound />
      )}
    </Screen>
  );
}

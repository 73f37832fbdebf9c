import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '@/ui';
import { isSavedCopy, useSavedCalculations, type Calculation } from '../savedCalculations';

/** Saves `calculation` once, and afterwards opens the saved copy. */
export function SaveButton({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { calculations, saveCalculation } = useSavedCalculations();
  const savedCopy = calculations.find((saved) => isSavedCopy(saved, calculation));

  if (savedCopy !== undefined) {
    return (
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('calculator.saved.open')}
        onPress={() => router.navigate(`/calculations/${savedCopy.id}`)}
        className="flex-1"
      />
    );
  }
  return (
    <Button
      label={t('calculator.saved.save')}
      onPress={() => {
        saveCalculation(calculation);
        showToast(t('calculator.saved.savedToast'));
      }}
      className="flex-1"
    />
  );
}

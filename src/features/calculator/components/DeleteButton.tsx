import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRubles } from '@/lib/numberFormat';
import { ConfirmedAction, IconButton, useToast } from '@/ui';
import { useSavedCalculations, type SavedCalculation } from '../savedCalculations';

interface DeleteButtonProps {
  calculation: SavedCalculation;
  onDeleted?: () => void;
  className?: string;
}

/** Deletes a saved calculation after a confirmation. */
export function DeleteButton({ calculation, onDeleted, className }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { deleteCalculation } = useSavedCalculations();
  const price = formatRubles(calculation.priceRub);

  function confirmDeletion(): void {
    deleteCalculation(calculation.id);
    showToast(t('calculator.saved.deletedToast'));
    onDeleted?.();
  }

  return (
    <ConfirmedAction
      title={t('calculator.saved.deleteTitle')}
      message={t('calculator.saved.deleteMessage', { price })}
      confirmLabel={t('calculator.saved.confirmDelete')}
      onConfirm={confirmDeletion}
    >
      {(openSheet) => (
        <IconButton
          icon="trash-outline"
          variant="surface"
          tone="onSurfaceVariant"
          label={t('calculator.saved.deleteLabel', { price })}
          onPress={openSheet}
          className={className}
        />
      )}
    </ConfirmedAction>
  );
}

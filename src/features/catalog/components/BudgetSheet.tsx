import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileDatesForm, useAffordability, type Affordability } from '@/features/calculator';
import { parseAmountInput } from '@/lib/amountInput';
import { formatInteger, formatRubles } from '@/lib/numberFormat';
import { Button, KeyValueRow, MoneyField, Sheet, Text } from '@/ui';
import { useHasProfileDates } from '../useHasProfileDates';

const MAX_OWN_FUNDS_RUB = 100_000_000;

interface BudgetSheetProps {
  visible: boolean;
  /** `null` while the budget filter is off. */
  ownFundsRub: number | null;
  onChange: (ownFundsRub: number | null) => void;
  onClose: () => void;
}

export function BudgetSheet({
  visible,
  ownFundsRub,
  onChange,
  onClose,
}: BudgetSheetProps): ReactNode {
  const { t } = useTranslation();
  const affordability = useAffordability();
  return (
    <Sheet visible={visible} title={t('catalog.budget.title')} onClose={onClose}>
      {affordability ? (
        <BudgetForm
          affordability={affordability}
          ownFundsRub={ownFundsRub}
          onChange={(amountRub) => {
            onChange(amountRub);
            onClose();
          }}
        />
      ) : (
        <BudgetUnavailable onClose={onClose} />
      )}
    </Sheet>
  );
}

interface BudgetFormProps extends Pick<BudgetSheetProps, 'ownFundsRub' | 'onChange'> {
  affordability: Affordability;
}

function BudgetForm({ affordability, ownFundsRub, onChange }: BudgetFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(ownFundsRub ? formatInteger(ownFundsRub) : '');
  const amountRub = text.trim() === '' ? 0 : parseAmountInput(text);
  const isValid = amountRub !== null && amountRub <= MAX_OWN_FUNDS_RUB;
  return (
    <>
      <MoneyField
        large
        label={t('catalog.budget.ownFunds')}
        placeholder="0"
        value={text}
        onChangeText={setText}
        hint={t('catalog.budget.ownFundsHint')}
        error={
          isValid
            ? undefined
            : t('catalog.budget.ownFundsError', { amount: formatRubles(MAX_OWN_FUNDS_RUB) })
        }
      />
      <KeyValueRow
        label={t('catalog.budget.maxPrice')}
        value={isValid ? formatRubles(affordability.getMaxPrice(amountRub)) : '—'}
      />
      <Button
        label={t('catalog.budget.apply')}
        disabled={!isValid}
        onPress={() => onChange(amountRub)}
      />
      {ownFundsRub !== null && (
        <Button variant="plain" label={t('catalog.budget.clear')} onPress={() => onChange(null)} />
      )}
    </>
  );
}

function BudgetUnavailable({ onClose }: Pick<BudgetSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  if (!useHasProfileDates()) {
    return (
      <>
        <Text tone="onSurfaceVariant">{t('catalog.budget.needsDates')}</Text>
        <ProfileDatesForm />
      </>
    );
  }
  return (
    <>
      <Text tone="onSurfaceVariant">{t('catalog.budget.unavailable')}</Text>
      <Button
        label={t('catalog.budget.openCalculator')}
        onPress={() => {
          onClose();
          router.navigate('/calculator');
        }}
        className="mt-1"
      />
    </>
  );
}

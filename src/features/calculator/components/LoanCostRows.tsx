import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/features/offers';
import { formatRubles } from '@/lib/numberFormat';
import { KeyValueRow } from '@/ui';
import type { Calculation } from '../savedCalculations';

export function LoanCostRows({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const { termMonths, overpaymentRub } = calculation;
  return (
    <>
      <KeyValueRow label={t('calculator.terms.term')} value={formatDuration(t, termMonths)} />
      <KeyValueRow label={t('calculator.terms.overpayment')} value={formatRubles(overpaymentRub)} />
    </>
  );
}

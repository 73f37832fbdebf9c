import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/features/offers';
import { formatRubles } from '@/lib/numberFormat';
import { Card, KeyValueRow, Text } from '@/ui';
import type { Calculation } from '../savedCalculations';
import { DebtChart } from './DebtChart';

export function LoanTermsCard({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  if (calculation.loanRub === 0) return null;

  return (
    <Card className="gap-1.5">
      <Text variant="subtitle" accessibilityRole="header">
        {t('calculator.terms.title')}
      </Text>
      <KeyValueRow
        label={t('calculator.terms.maxLoan')}
        value={formatRubles(calculation.maxLoanRub)}
      />
      <KeyValueRow
        label={t('calculator.terms.term')}
        value={formatDuration(t, calculation.termMonths)}
      />
      <KeyValueRow
        label={t('calculator.terms.overpayment')}
        value={formatRubles(calculation.overpaymentRub)}
      />
      <DebtChart calculation={calculation} />
    </Card>
  );
}

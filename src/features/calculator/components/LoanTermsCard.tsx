import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRubles } from '@/lib/numberFormat';
import { Card, KeyValueRow, Text } from '@/ui';
import type { Calculation } from '../savedCalculations';
import { DebtChart } from './DebtChart';
import { LoanCostRows } from './LoanCostRows';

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
      <LoanCostRows calculation={calculation} />
      <DebtChart calculation={calculation} />
    </Card>
  );
}

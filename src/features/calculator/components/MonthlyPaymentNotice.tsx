import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRubles } from '@/lib/numberFormat';
import { Notice, Text } from '@/ui';

export function MonthlyPaymentNotice({ monthlyRub }: { monthlyRub: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      intent="success"
      icon="shield-checkmark"
      message={
        <>
          <Text variant="label" weight="semibold" tone="success">
            {t('calculator.result.monthlyPayment', { amount: formatRubles(monthlyRub) })}
          </Text>{' '}
          {t('calculator.result.paidByState')}
        </>
      }
    />
  );
}

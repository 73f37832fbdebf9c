import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFullDate } from '@/lib/dateFormat';
import { formatRubles } from '@/lib/numberFormat';
import { Card, EmptyState, KeyValueRow, ListGroup, Text } from '@/ui';
import { formatOfferName } from '../calculationText';
import { createPaymentSchedule, groupPaymentsByYear } from '../paymentSchedule';
import type { Calculation } from '../savedCalculations';
import { LoanCostRows } from './LoanCostRows';
import { MonthlyPaymentNotice } from './MonthlyPaymentNotice';
import { ScheduleYear } from './ScheduleYear';
import { SchemeNote } from './SchemeNote';

export function PaymentSchedule({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const paymentYears = useMemo(
    () => groupPaymentsByYear(createPaymentSchedule(calculation, calculation.calculationDate)),
    [calculation],
  );
  if (paymentYears.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        intent="success"
        title={t('calculator.schedule.empty.title')}
        message={t('calculator.schedule.empty.message')}
      />
    );
  }

  return (
    <>
      <Card className="gap-3">
        <View className="gap-1.5">
          <Text variant="subtitle" accessibilityRole="header">
            {formatOfferName(t, calculation)}
          </Text>
          <KeyValueRow
            label={t('calculator.result.loan')}
            value={formatRubles(calculation.loanRub)}
          />
          <LoanCostRows calculation={calculation} />
        </View>
        <MonthlyPaymentNotice monthlyRub={calculation.monthlyRub} />
      </Card>
      <ListGroup leading="none">
        <View className="flex-row justify-between px-4 py-3">
          <Text variant="caption" tone="onSurfaceSubtle">
            {t('calculator.schedule.yearColumn')}
          </Text>
          <Text variant="caption" tone="onSurfaceSubtle">
            {t('calculator.schedule.yearBalance')}
          </Text>
        </View>
        {paymentYears.map((paymentYear, index) => (
          <ScheduleYear
            key={paymentYear.year}
            paymentYear={paymentYear}
            isInitiallyExpanded={index === 0}
          />
        ))}
      </ListGroup>
      <Card>
        <SchemeNote topic="discharge" />
      </Card>
      <Text variant="caption" tone="onSurfaceSubtle" className="px-1">
        {t('calculator.schedule.assumption', { date: formatFullDate(calculation.calculationDate) })}{' '}
        {t('calculator.result.disclaimer')}
      </Text>
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, StackHeader } from '@/ui';
import { CalculationNotFound } from '../components/CalculationNotFound';
import { CurrentEstimate } from '../components/CurrentEstimate';
import { PaymentSchedule } from '../components/PaymentSchedule';
import { useSavedCalculation } from '../savedCalculations';

function SavedSchedule({ calculationId }: { calculationId: string }): ReactNode {
  const calculation = useSavedCalculation(calculationId);
  return calculation ? <PaymentSchedule calculation={calculation} /> : <CalculationNotFound />;
}

/** The schedule of the saved calculation `calculationId`, or else of the calculator's result. */
export function PaymentScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { calculationId } = useLocalSearchParams<{ calculationId?: string }>();

  return (
    <Screen>
      <StackHeader title={t('calculator.schedule.title')} fallbackHref="/calculator" />
      <ScrollBody>
        {calculationId === undefined ? (
          <CurrentEstimate>
            {({ calculation }) => <PaymentSchedule calculation={calculation} />}
          </CurrentEstimate>
        ) : (
          <SavedSchedule calculationId={calculationId} />
        )}
      </ScrollBody>
    </Screen>
  );
}

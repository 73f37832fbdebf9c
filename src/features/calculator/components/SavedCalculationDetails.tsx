import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateInput } from '@/lib/dateInput';
import { formatRubles } from '@/lib/numberFormat';
import {
  ActionBar,
  Button,
  Card,
  KeyValueRow,
  ListGroup,
  ListRow,
  Notice,
  ScrollBody,
  Text,
} from '@/ui';
import type { SavedCalculation } from '../savedCalculations';
import { useCalculatorForm } from '../useCalculatorForm';
import { useEstimate } from '../useEstimate';
import { LoanTermsCard } from './LoanTermsCard';
import { ResultCard } from './ResultCard';
import { ShareButton } from './ShareButton';

export function SavedCalculationDetails({
  calculation,
}: {
  calculation: SavedCalculation;
}): ReactNode {
  const { t } = useTranslation();
  const { updateForm } = useCalculatorForm();
  const { state } = useEstimate(calculation);
  const { id, priceRub, ownFundsRub, bankOfferId } = calculation;
  const changeRub =
    state.status === 'ready' ? state.estimate.calculation.ownFundsRub - ownFundsRub : 0;
  const birthDate = formatDateInput(calculation.birthDate);
  const entryDate = formatDateInput(calculation.entryDate);

  function openInCalculator(): void {
    updateForm({ birthDate, entryDate, offerId: bankOfferId });
    router.dismissTo({ pathname: '/calculator', params: { priceRub } });
  }

  return (
    <>
      <ScrollBody>
        {changeRub !== 0 && (
          <Notice
            icon={changeRub < 0 ? 'trending-down' : 'trending-up'}
            message={t(`calculator.saved.${changeRub < 0 ? 'lowerToday' : 'higherToday'}`, {
              amount: formatRubles(Math.abs(changeRub)),
            })}
          />
        )}
        <Card className="gap-1.5">
          <Text variant="subtitle" accessibilityRole="header">
            {t('calculator.saved.price', { price: formatRubles(priceRub) })}
          </Text>
          <KeyValueRow
            label={t('calculator.saved.date')}
            value={formatDateInput(calculation.calculationDate)}
          />
          <KeyValueRow label={t('calculator.form.birthDate')} value={birthDate} />
          <KeyValueRow label={t('calculator.form.entryDate')} value={entryDate} />
        </Card>
        <ResultCard calculation={calculation} />
        <LoanTermsCard calculation={calculation} />
        {calculation.loanRub > 0 && (
          <ListGroup>
            <ListRow
              icon="calendar-outline"
              title={t('calculator.schedule.title')}
              onPress={() =>
                router.navigate({ pathname: '/payment-schedule', params: { calculationId: id } })
              }
            />
          </ListGroup>
        )}
      </ScrollBody>
      <ActionBar className="flex-row">
        <Button
          label={t('calculator.saved.recalculate')}
          onPress={openInCalculator}
          className="flex-1"
        />
        <ShareButton calculation={calculation} />
      </ActionBar>
    </>
  );
}

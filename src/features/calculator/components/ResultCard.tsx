import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRubles } from '@/lib/numberFormat';
import { Badge, Card, Notice, Text } from '@/ui';
import { formatOfferName, formatSavings } from '../calculationText';
import type { Calculation } from '../savedCalculations';
import { FundingBreakdown } from './FundingBreakdown';
import { MonthlyPaymentNotice } from './MonthlyPaymentNotice';

interface ResultCardProps {
  calculation: Calculation;
  /** Shown under the own funds. */
  explanation?: ReactNode;
  /** Shown under the breakdown. */
  savingsNote?: ReactNode;
}

export function ResultCard({ calculation, explanation, savingsNote }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { priceRub, savingsRub, loanRub, ownFundsRub, monthlyRub, isSavingsEstimate } = calculation;
  const heading = t(
    ownFundsRub > 0 ? 'calculator.result.ownFundsNeeded' : 'calculator.result.noOwnFundsNeeded',
  );

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="label" tone="onSurfaceVariant" accessibilityRole="header">
            {heading}
          </Text>
          <Badge intent="info" label={formatOfferName(t, calculation)} />
        </View>
        <Text
          variant="display"
          tone={ownFundsRub > 0 ? 'onSurface' : 'success'}
          numberOfLines={1}
          adjustsFontSizeToFit
          accessibilityLiveRegion="polite"
        >
          {formatRubles(ownFundsRub)}
        </Text>
        {explanation}
      </View>
      <FundingBreakdown calculation={calculation} />
      {savingsNote}
      {loanRub > 0 && <MonthlyPaymentNotice monthlyRub={monthlyRub} />}
      {savingsRub >= priceRub && (
        <Notice
          intent="success"
          message={t('calculator.result.noLoan', {
            amount: formatSavings(t, savingsRub - priceRub, isSavingsEstimate),
          })}
        />
      )}
      <Text variant="caption" tone="onSurfaceSubtle">
        {t('calculator.result.disclaimer')}
        {'\n'}
        {t('calculator.result.schemeYear', { year: calculation.schemeYear })}
      </Text>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRubles } from '@/lib/numberFormat';
import { useTheme } from '@/theme';
import { KeyValueRow } from '@/ui';
import { formatSavings } from '../calculationText';
import type { Calculation } from '../savedCalculations';

/** A bar and its legend that split the price into savings, the loan and own funds. */
export function FundingBreakdown({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { savingsRub, loanRub, ownFundsRub, isSavingsEstimate } = calculation;
  const sources = [
    {
      label: t('calculator.result.savings'),
      amountRub: savingsRub,
      value: formatSavings(t, savingsRub, isSavingsEstimate),
      color: colors.chartSavings,
    },
    {
      label: t('calculator.result.loan'),
      amountRub: loanRub,
      value: formatRubles(loanRub),
      color: colors.chartLoan,
    },
    {
      label: t('calculator.result.ownFunds'),
      amountRub: ownFundsRub,
      value: formatRubles(ownFundsRub),
      color: colors.chartOwnFunds,
    },
  ];

  return (
    <View className="gap-1.5">
      <View aria-hidden className="mb-1.5 h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {sources
          .filter(({ amountRub }) => amountRub > 0)
          .map(({ label, amountRub, color }) => (
            <View
              key={label}
              className="min-w-1.5"
              style={{ flexGrow: amountRub, backgroundColor: color }}
            />
          ))}
      </View>
      {sources.map(({ label, value, color }) => (
        <KeyValueRow key={label} label={label} value={value} markerColor={color} />
      ))}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { formatRubles } from '@/lib/numberFormat';
import { playSelectionHaptic } from '@/native/haptics';
import { joinClassNames, Text } from '@/ui';
import { listAnnualBalances } from '../paymentSchedule';
import type { Calculation } from '../savedCalculations';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The debt by year. The bars are narrower than a finger, so the whole chart is one slider. */
export function DebtChart({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const balances = listAnnualBalances(calculation, calculation.calculationDate);
  const selected =
    balances.find(({ year }) => year === selectedYear) ?? balances[Math.floor(balances.length / 2)];
  if (balances.length < 2 || selected === undefined) return null;

  const selectedIndex = balances.indexOf(selected);
  const amount = formatRubles(selected.balanceRub);

  function selectIndex(index: number): void {
    const balance = balances[index];
    if (balance === undefined || index === selectedIndex) return;
    playSelectionHaptic();
    setSelectedYear(balance.year);
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.locationX / chartWidth) * balances.length));
  }

  return (
    <View className="mt-2.5 gap-2">
      <Text variant="label" tone="onSurfaceVariant">
        {t('calculator.terms.balanceInYear', { year: selected.year })}{' '}
        <Text variant="label" weight="semibold">
          {amount}
        </Text>
      </Text>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('calculator.terms.chart')}
        aria-valuetext={t('calculator.terms.chartValue', { year: selected.year, amount })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedBar}
        onResponderRelease={selectTouchedBar}
        className="-mx-0.5 h-24 flex-row items-end"
      >
        {balances.map(({ year, balanceRub }) => (
          <View
            key={year}
            className={joinClassNames(
              'mx-0.5 min-h-1 flex-1 rounded',
              year === selected.year ? 'bg-primary' : 'bg-primary-container',
            )}
            // `locationX` is relative to the touched view, which must be the chart.
            style={{
              height: `${(balanceRub / calculation.loanRub) * 100}%`,
              pointerEvents: 'none',
            }}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" tone="onSurfaceSubtle">
          {balances[0]?.year}
        </Text>
        <Text variant="caption" tone="onSurfaceSubtle">
          {balances.at(-1)?.year}
        </Text>
      </View>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMonthName, formatShortMonthName } from '@/lib/dateFormat';
import { formatInteger, formatRubles } from '@/lib/numberFormat';
import { Divider, Icon, Text, type TextProps } from '@/ui';
import type { Payment, PaymentYear } from '../paymentSchedule';

const COLUMN_CLASS_NAMES = [
  'w-[17%]',
  'w-[24%] text-right',
  'w-[28%] text-right',
  'w-[31%] text-right',
];

function TableCells({ cells, ...textProps }: TextProps & { cells: string[] }): ReactNode {
  return cells.map((cell, index) => (
    <Text key={index} variant="caption" className={COLUMN_CLASS_NAMES[index]} {...textProps}>
      {cell}
    </Text>
  ));
}

type AmountsRowProps = Pick<TextProps, 'weight'> & {
  period: string;
  /** Replaces `period` on screen, but not for screen readers. */
  shortPeriod?: string;
  amounts: Omit<Payment, 'date'>;
};

function AmountsRow({ period, shortPeriod = period, amounts, weight }: AmountsRowProps): ReactNode {
  const { t } = useTranslation();
  const { principalRub, interestRub, balanceRub } = amounts;
  return (
    <View
      accessible
      accessibilityLabel={t('calculator.schedule.rowLabel', {
        period,
        principal: formatRubles(principalRub),
        interest: formatRubles(interestRub),
        balance: formatRubles(balanceRub),
      })}
      className="flex-row"
    >
      <TableCells
        tabular
        weight={weight}
        numberOfLines={1}
        adjustsFontSizeToFit
        cells={[shortPeriod, ...[principalRub, interestRub, balanceRub].map(formatInteger)]}
      />
    </View>
  );
}

interface ScheduleYearProps {
  paymentYear: PaymentYear;
  isInitiallyExpanded: boolean;
}

/** A year's closing debt, which expands to its monthly payments. */
export function ScheduleYear({ paymentYear, isInitiallyExpanded }: ScheduleYearProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { year, balanceRub, payments } = paymentYear;
  const columnNames = ['month', 'principal', 'interest', 'balance'] as const;

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 px-4 py-3 active:bg-surface-variant"
      >
        <Text weight="semibold" className="flex-1">
          {year}
        </Text>
        <Text tone={balanceRub === 0 ? 'success' : 'onSurface'}>
          {balanceRub === 0 ? t('calculator.schedule.repaid') : formatRubles(balanceRub)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="onSurfaceSubtle" />
      </Pressable>
      {isExpanded && (
        <View className="mx-2 mb-2 gap-2.5 rounded-control bg-surface-variant px-2 py-3">
          <View aria-hidden className="flex-row">
            <TableCells
              tone="onSurfaceSubtle"
              cells={columnNames.map((name) => t(`calculator.schedule.${name}`))}
            />
          </View>
          {payments.map((payment) => (
            <AmountsRow
              key={payment.date}
              period={formatMonthName(payment.date)}
              shortPeriod={formatShortMonthName(payment.date)}
              amounts={payment}
            />
          ))}
          <Divider />
          <AmountsRow
            period={t('calculator.schedule.total')}
            amounts={paymentYear}
            weight="semibold"
          />
        </View>
      )}
    </View>
  );
}

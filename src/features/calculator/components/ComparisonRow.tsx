import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatDuration, type BankOffer } from '@/features/offers';
import { formatRubles, formatSignedRubles } from '@/lib/numberFormat';
import { Badge, Text } from '@/ui';
import { formatOfferTerms } from '../calculationText';
import type { OfferResult } from '../rankOffers';

type ComparisonRowProps = OfferResult<BankOffer> & {
  bestOwnFundsRub: number;
  isBest: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function ComparisonRow({
  offer,
  result,
  bestOwnFundsRub,
  isBest,
  isSelected,
  onPress,
}: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const differenceRub = result.ownFundsRub - bestOwnFundsRub;

  return (
    <Pressable
      accessibilityRole="button"
      aria-selected={isSelected}
      onPress={onPress}
      className="gap-0.5 px-4 py-3 active:bg-surface-variant"
    >
      {isBest && <View className="absolute inset-0 bg-success-container opacity-40" />}
      <View className="flex-row flex-wrap gap-x-2">
        <Text weight="semibold" className="max-w-full">
          {offer.bankName}
        </Text>
        <Text weight="semibold" className="ml-auto">
          {formatRubles(result.ownFundsRub)}
        </Text>
      </View>
      {(isBest || isSelected) && (
        <View className="flex-row flex-wrap gap-2">
          {isBest && <Badge intent="success" label={t('calculator.comparison.best')} />}
          {isSelected && <Badge intent="info" label={t('calculator.comparison.selected')} />}
        </View>
      )}
      <View className="flex-row gap-2">
        <Text variant="label" tone="onSurfaceVariant" className="flex-1">
          {formatOfferTerms(t, offer)}
        </Text>
        {!isBest && (
          <Text variant="label" tone="onSurfaceSubtle">
            {differenceRub === 0
              ? t('calculator.comparison.sameOwnFunds')
              : formatSignedRubles(differenceRub)}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="onSurfaceSubtle" className="mt-0.5">
        {result.loanRub === 0
          ? t('calculator.comparison.noLoan')
          : t('calculator.comparison.loanTerms', {
              loan: formatRubles(result.loanRub),
              term: formatDuration(t, result.termMonths),
              overpayment: formatRubles(result.overpaymentRub),
            })}
      </Text>
    </Pressable>
  );
}

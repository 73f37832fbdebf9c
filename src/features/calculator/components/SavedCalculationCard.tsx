import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '@/lib/dateFormat';
import { formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { Card, Text } from '@/ui';
import { formatOfferName } from '../calculationText';
import type { SavedCalculation } from '../savedCalculations';
import { DeleteButton } from './DeleteButton';
import { FundingBreakdown } from './FundingBreakdown';

export function SavedCalculationCard({
  calculation,
}: {
  calculation: SavedCalculation;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  // The delete button is the card's sibling: screen readers cannot reach a nested button.
  return (
    <View>
      <Card className="gap-3" onPress={() => router.navigate(`/calculations/${calculation.id}`)}>
        <View className="gap-0.5 pr-9">
          <Text variant="caption" tone="onSurfaceSubtle">
            {formatDateTime(calculation.createdAt, today)}
          </Text>
          <Text variant="subtitle">
            {t('calculator.saved.price', { price: formatRubles(calculation.priceRub) })}
          </Text>
          <Text variant="label" tone="onSurfaceVariant">
            {formatOfferName(t, calculation)}
          </Text>
        </View>
        <FundingBreakdown calculation={calculation} />
      </Card>
      <DeleteButton calculation={calculation} className="absolute right-1.5 top-1.5" />
    </View>
  );
}

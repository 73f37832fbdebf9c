import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, Text } from '@/ui';
import type { Estimate } from '../estimate';
import { ComparisonRow } from './ComparisonRow';

interface ComparisonTableProps {
  estimate: Estimate;
  onSelect: (offerId: string) => void;
}

export function ComparisonTable({ estimate, onSelect }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const { calculation, rankedOffers } = estimate;
  const bestOwnFundsRub = Math.min(...rankedOffers.map(({ result }) => result.ownFundsRub));

  return (
    <ListGroup leading="none">
      <View className="flex-row justify-between px-4 py-3">
        <Text variant="caption" tone="onSurfaceSubtle">
          {t('calculator.comparison.offerColumn')}
        </Text>
        <Text variant="caption" tone="onSurfaceSubtle">
          {t('calculator.comparison.ownFundsColumn')}
        </Text>
      </View>
      {rankedOffers.map(({ offer, result }, index) => (
        <ComparisonRow
          key={offer.id}
          offer={offer}
          result={result}
          bestOwnFundsRub={bestOwnFundsRub}
          isBest={index === 0}
          isSelected={offer.id === calculation.bankOfferId}
          onPress={() => onSelect(offer.id)}
        />
      ))}
    </ListGroup>
  );
}

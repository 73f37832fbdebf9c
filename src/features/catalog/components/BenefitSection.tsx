import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRubles } from '@/lib/numberFormat';
import { Card, IconTile, KeyValueRow, SectionTitle, Text } from '@/ui';
import { formatDiscount } from '../propertyFormat';
import type { Property } from '../queries';

interface BenefitSectionProps {
  property: Property;
  priceRub: number;
}

/** What the discount and the cash back are worth for a flat at `priceRub`. */
export function BenefitSection({ property, priceRub }: BenefitSectionProps): ReactNode {
  const { t } = useTranslation();
  const { discountPct, cashbackRub } = property;
  const discountLabel = formatDiscount(t, property);
  const discountRub = Math.round((priceRub * discountPct) / 100);
  if (discountRub + cashbackRub === 0) return null;

  return (
    <>
      <SectionTitle title={t('catalog.benefit.title')} />
      <Card className="gap-1.5">
        <View className="mb-1.5 flex-row items-center gap-3">
          <IconTile icon="pricetag" intent="success" />
          <View className="flex-1">
            <Text variant="title" tone="success">
              {formatRubles(discountRub + cashbackRub)}
            </Text>
            <Text variant="caption" tone="onSurfaceSubtle">
              {t('catalog.benefit.basis', { price: formatRubles(priceRub) })}
            </Text>
          </View>
        </View>
        {discountLabel !== null && (
          <KeyValueRow label={discountLabel} value={formatRubles(discountRub)} />
        )}
        {cashbackRub > 0 && (
          <KeyValueRow
            label={t('catalog.property.facts.cashback')}
            value={formatRubles(cashbackRub)}
          />
        )}
        <Text variant="caption" tone="onSurfaceSubtle" className="mt-1">
          {t('catalog.benefit.condition')}
        </Text>
      </Card>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatPercent, formatRubles } from '@/lib/numberFormat';
import { openExternalMaps } from '@/native/externalMaps';
import type { ColorName } from '@/theme';
import { Card, Text, TextButton, useToast } from '@/ui';
import { formatCompletion, formatPriceFrom } from '../propertyFormat';
import type { Property } from '../queries';

/** The window width, at a font scale of 1, below which the facts take two columns. */
const MIN_WIDTH_FOR_ONE_ROW = 340;

/** The price, name, address and key facts at the top of the property screen. */
export function PropertyOverview({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { discountPct, cashbackRub, priceCategory } = property;

  async function openMaps(): Promise<void> {
    const isOpened = await openExternalMaps(property);
    if (!isOpened) showToast(t('catalog.property.mapsFailed'), { intent: 'error' });
  }

  return (
    <View>
      <Text variant="headline">{formatPriceFrom(t, property)}</Text>
      <Text variant="subtitle" accessibilityRole="header" className="mt-1">
        {property.name}
      </Text>
      <View className="mb-3.5 mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label" tone="onSurfaceVariant" selectable className="max-w-full">
          {property.address}
        </Text>
        <TextButton label={t('catalog.property.openInMaps')} onPress={openMaps} className="-my-3" />
      </View>
      <Card padded={false} className="flex-row flex-wrap gap-2 px-3.5 py-3">
        {discountPct > 0 && (
          <Fact
            label={t('catalog.property.facts.discount')}
            value={formatPercent(discountPct)}
            tone="success"
          />
        )}
        {cashbackRub > 0 && (
          <Fact
            label={t('catalog.property.facts.cashback')}
            value={formatRubles(cashbackRub)}
            tone="success"
          />
        )}
        {property.completion !== '' && (
          <Fact
            label={t('catalog.property.facts.completion')}
            value={formatCompletion(t, property)}
          />
        )}
        <Fact
          label={t('catalog.property.facts.category')}
          value={t(`catalog.categories.${priceCategory}`, { defaultValue: '—' })}
        />
      </Card>
    </View>
  );
}

function Fact({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: ColorName;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const className = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW ? 'grow' : 'grow basis-2/5';
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} className={className}>
      <Text variant="caption" tone="onSurfaceSubtle">
        {label}
      </Text>
      <Text variant="label" weight="semibold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

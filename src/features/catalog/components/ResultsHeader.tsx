import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionSheet, Text, TextButton } from '@/ui';
import { SORT_ORDERS, type SortOrder } from '../catalogIndex';

interface ResultsHeaderProps {
  propertyCount: number;
  sortOrder: SortOrder;
  onSort: (sortOrder: SortOrder) => void;
}

export function ResultsHeader({ propertyCount, sortOrder, onSort }: ResultsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortLabel = t(`catalog.sort.${sortOrder}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1">
      <Text variant="label" tone="onSurfaceVariant" accessibilityLiveRegion="polite">
        {t('catalog.propertyCount', { count: propertyCount })}
      </Text>
      <TextButton
        icon="swap-vertical"
        label={sortLabel}
        accessibilityLabel={t('catalog.sort.button', { order: sortLabel })}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('catalog.sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`catalog.sort.${value}`) }))}
        selectedValue={sortOrder}
        onSelect={onSort}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/ui';

const ICONS_BY_TOPIC = { costs: 'wallet-outline', discharge: 'alert-circle-outline' } as const;

export function SchemeNote({ topic }: { topic: keyof typeof ICONS_BY_TOPIC }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row gap-3">
      <Icon name={ICONS_BY_TOPIC[topic]} tone="onSurfaceVariant" />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{t(`calculator.notes.${topic}Title`)}</Text>
        <Text variant="label" tone="onSurfaceVariant">
          {t(`calculator.notes.${topic}`)}
        </Text>
      </View>
    </View>
  );
}

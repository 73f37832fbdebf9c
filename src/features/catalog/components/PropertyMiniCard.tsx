import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text, type BadgeProps } from '@/ui';
import { openProperty } from '../openProperty';
import { formatCompletion, formatPriceFrom } from '../propertyFormat';
import type { Property } from '../queries';
import { CoverPhoto } from './CoverPhoto';

interface PropertyMiniCardProps {
  property: Property;
  badge: BadgeProps | null;
}

export function PropertyMiniCard({ property, badge }: PropertyMiniCardProps): ReactNode {
  const { t } = useTranslation();
  const price = formatPriceFrom(t, property);
  const details = [property.developerName, formatCompletion(t, property)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      padded={false}
      accessibilityLabel={[property.name, price, details, badge?.label].filter(Boolean).join(', ')}
      onPress={() => openProperty(property)}
      className="flex-row gap-3 p-2.5"
    >
      <CoverPhoto property={property} className="min-h-24 w-24 rounded-control" />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="subtitle" className="pr-7">
          {price}
        </Text>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {property.name}
        </Text>
        <Text variant="caption" tone="onSurfaceVariant" numberOfLines={2} className="mb-1.5">
          {details}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
    </Card>
  );
}

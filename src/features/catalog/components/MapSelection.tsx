import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, Text } from '@/ui';
import { openProperty } from '../openProperty';
import { formatBenefit } from '../propertyFormat';
import type { Property } from '../queries';
import { PropertyMiniCard } from './PropertyMiniCard';
import { PropertyRow } from './PropertyRow';

/** The selected pin's property, or a list when several properties share its coordinates. */
export function MapSelection({ properties }: { properties: Property[] }): ReactNode {
  const { t } = useTranslation();
  const [firstProperty] = properties;
  if (firstProperty === undefined) return null;

  if (properties.length === 1) {
    const label = formatBenefit(t, firstProperty);
    return (
      <PropertyMiniCard
        property={firstProperty}
        badge={label === null ? null : { label, intent: 'success' }}
      />
    );
  }
  return (
    <Card padded={false}>
      <Text
        variant="label"
        tone="onSurfaceVariant"
        accessibilityRole="header"
        className="px-3 pt-3"
      >
        {t('catalog.sharedLocation', {
          properties: t('catalog.propertyCount', { count: properties.length }),
        })}
      </Text>
      <ScrollView className="max-h-48">
        {properties.map((property) => (
          <PropertyRow
            key={property.id}
            property={property}
            onPress={() => openProperty(property)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

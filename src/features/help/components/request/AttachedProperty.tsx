import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PropertyRow, useProperty } from '@/features/catalog';
import { Card, ListRow } from '@/ui';

interface AttachedPropertyProps {
  propertyId: string | null;
  /** Shown when the catalog no longer has the property. */
  propertyName: string | null;
}

export function AttachedProperty({ propertyId, propertyName }: AttachedPropertyProps): ReactNode {
  const property = useProperty(propertyId);
  if (property) {
    return (
      <Card padded={false}>
        <PropertyRow
          property={property}
          onPress={() =>
            router.navigate({ pathname: '/property/[id]', params: { id: property.id } })
          }
        />
      </Card>
    );
  }
  if (propertyName === null) return null;
  return (
    <Card padded={false}>
      <ListRow icon="business-outline" title={propertyName} />
    </Card>
  );
}

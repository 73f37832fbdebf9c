import type { ReactNode } from 'react';
import { openProperty, PropertyRow, useProperty } from '@/features/catalog';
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
        <PropertyRow property={property} onPress={() => openProperty(property)} />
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

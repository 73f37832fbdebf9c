import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PropertyRow, PropertySheet, useProperty } from '@/features/catalog';
import { Card, IconButton, ListRow, Text } from '@/ui';
import type { RequestFormValues } from '../../requestFormSchema';

export function PropertyField({
  refusedPropertyId,
}: {
  refusedPropertyId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<RequestFormValues, 'propertyId'>({ name: 'propertyId' });
  const { value: propertyId, onChange: setPropertyId } = field;
  const property = useProperty(propertyId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const removeButton = (
    <IconButton
      icon="close"
      tone="onSurfaceVariant"
      label={t('help.form.removeProperty')}
      onPress={() => setPropertyId(null)}
    />
  );

  return (
    <Card padded={false}>
      {propertyId === null && (
        <ListRow
          icon="business-outline"
          title={t('help.form.addProperty')}
          subtitle={t('help.form.addPropertyHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {property && (
        <PropertyRow
          property={property}
          onPress={() => setIsSheetOpen(true)}
          trailing={removeButton}
        />
      )}
      {propertyId !== null && !property && (
        <ListRow
          icon="business-outline"
          title={t('help.form.unlistedProperty')}
          trailing={removeButton}
        />
      )}
      {propertyId !== null && propertyId === refusedPropertyId && (
        <Text variant="caption" tone="error" accessibilityRole="alert" className="px-4 pb-3">
          {t('help.form.errors.property')}
        </Text>
      )}
      <PropertySheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={({ id }) => setPropertyId(id)}
      />
    </Card>
  );
}

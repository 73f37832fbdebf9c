import { useState, type ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionSheet, useRegion } from '@/features/regions';
import { MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '@/lib/fieldSchemas';
import { Card, SelectField, TextField } from '@/ui';
import { getInputProps } from '../getInputProps';
import type { ProfileFormValues } from '../profileForm';
import type { Profile } from '../profileRecord';

export interface ProfileFieldsProps {
  control: Control<ProfileFormValues, unknown, Profile>;
}

export function ContactFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const { field: regionField } = useController({ control, name: 'regionCode' });
  const region = useRegion(regionField.value);

  return (
    <Card className="gap-3">
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState: { error } }) => (
          <TextField
            {...getInputProps(field)}
            label={t('profile.name.label')}
            error={
              error && t('profile.name.invalid', { min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH })
            }
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="phone"
        render={({ field, fieldState: { error } }) => (
          <TextField
            {...getInputProps(field)}
            label={t('profile.phone.label')}
            placeholder={t('profile.phone.placeholder')}
            error={error && t('profile.phone.invalid')}
            autoComplete="tel"
            keyboardType="phone-pad"
          />
        )}
      />
      <SelectField
        label={t('profile.region.label')}
        hint={t('profile.region.hint')}
        placeholder={t('profile.region.none')}
        value={region?.name}
        onPress={() => setIsRegionSheetOpen(true)}
      />
      <RegionSheet
        visible={isRegionSheetOpen}
        selectedCode={regionField.value}
        noRegionLabel={t('profile.region.none')}
        onSelect={regionField.onChange}
        onClose={() => setIsRegionSheetOpen(false)}
      />
    </Card>
  );
}

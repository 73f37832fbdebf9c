import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/ui';
import type { RequestFormValues } from '../../requestFormSchema';
import { REQUEST_TYPES } from '../../requestRules';

export function RequestTypeField(): ReactNode {
  const { t } = useTranslation();
  // The type decides whether the text is required.
  const { field } = useController<RequestFormValues, 'type'>({
    name: 'type',
    rules: { deps: ['text'] },
  });
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">
      {REQUEST_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`help.form.types.${type}`)}
          selected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, Icon, Text, TextButton } from '@/ui';
import type { RequestFormValues } from '../../requestFormSchema';

/** The privacy notes. The checkbox shows until the first request is submitted. */
export function ConsentSection({ needsConsent }: { needsConsent: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<RequestFormValues, 'hasConsent'>({ name: 'hasConsent' });
  return (
    <View className="px-1">
      <View className="flex-row items-center gap-3 py-1">
        <View className="w-6 items-center">
          <Icon name="lock-closed-outline" size={20} tone="onSurfaceVariant" />
        </View>
        <Text variant="label" tone="onSurfaceVariant" className="flex-1">
          {t('help.form.secrecyHint')}
        </Text>
      </View>
      {needsConsent && (
        <Checkbox label={t('help.form.consent')} checked={field.value} onChange={field.onChange}>
          <Text variant="label">{t('help.form.consent')}</Text>
        </Checkbox>
      )}
      {/* Outside the checkbox, because a screen reader cannot reach a link nested in a control. */}
      <TextButton
        label={t('help.form.privacyLink')}
        onPress={() => router.navigate('/privacy')}
        className="-mt-2 ml-9 self-start"
      />
    </View>
  );
}

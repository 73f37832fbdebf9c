import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, Text, TextButton } from '@/ui';
import type { RequestFormValues } from '../../requestFormSchema';

/** The link to the privacy text, under a checkbox until the first request is submitted. */
export function ConsentSection({ needsConsent }: { needsConsent: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<RequestFormValues, 'hasConsent'>({ name: 'hasConsent' });
  return (
    <View className="px-1">
      {needsConsent && (
        <Checkbox label={t('help.form.consent')} checked={field.value} onChange={field.onChange}>
          <Text variant="label">{t('help.form.consent')}</Text>
        </Checkbox>
      )}
      {/* Outside the checkbox, because a screen reader cannot reach a link nested in a control. */}
      <TextButton
        label={t('help.form.privacyLink')}
        onPress={() => router.navigate('/privacy')}
        className={needsConsent ? '-mt-2 ml-9 self-start' : '-mt-2 self-start'}
      />
    </View>
  );
}

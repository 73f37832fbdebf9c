import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssociation } from '@/features/association';
import { copyText } from '@/native/clipboard';
import { openLink } from '@/native/links';
import { radii } from '@/theme';
import {
  Card,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
  useToast,
} from '@/ui';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name, contactEmail } = useAssociation();

  async function composeMail(address: string): Promise<void> {
    if (await openLink(`mailto:${address}`)) return;
    if (await copyText(address)) showToast(t('about.emailCopied'));
  }

  return (
    <Screen>
      <StackHeader title={t('about.title')} fallbackHref="/more" />
      <ScrollBody>
        <View className="items-center gap-1 pb-2 pt-1">
          <Image
            source={require('../../../../assets/icon.png')}
            style={{ width: 88, height: 88, marginBottom: 8, borderRadius: radii.card }}
          />
          <Text variant="headline">{t('about.appName')}</Text>
          <Text variant="label" tone="onSurfaceVariant" className="text-center">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
        <Card className="gap-2">
          <Text variant="subtitle" accessibilityRole="header">
            {name}
          </Text>
          <Text variant="label" tone="onSurfaceVariant">
            {t('about.description')}
          </Text>
          <Notice
            intent="neutral"
            title={t('about.disclaimer.title')}
            message={t('about.disclaimer.message')}
            className="mt-1"
          />
        </Card>
        <ListGroup>
          {contactEmail !== null && (
            <ListRow
              icon="mail-outline"
              title={t('about.email')}
              subtitle={contactEmail}
              onPress={() => composeMail(contactEmail)}
            />
          )}
          <ListRow
            icon="shield-checkmark-outline"
            title={t('association.privacyTitle')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="code-slash-outline"
            title={t('about.licenses.title')}
            onPress={() => router.navigate('/licenses')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

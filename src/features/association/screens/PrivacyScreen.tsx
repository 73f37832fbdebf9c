import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Markdown, Screen, ScrollBody, StackHeader } from '@/ui';
import { useAssociation } from '../useAssociation';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { privacyText } = useAssociation();
  return (
    <Screen>
      <StackHeader title={t('association.privacyTitle')} fallbackHref="/more" />
      <ScrollBody>
        <Card>
          <Markdown source={privacyText} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

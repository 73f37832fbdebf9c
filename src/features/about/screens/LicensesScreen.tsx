import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/native/links';
import { Icon, ListGroup, ListRow, Screen, ScrollBody, StackHeader, Text } from '@/ui';
import licenses from '../licenses.json';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('about.licenses.title')} fallbackHref="/more" />
      <ScrollBody>
        <Text variant="label" tone="onSurfaceVariant" className="px-1">
          {t('about.licenses.description')}
        </Text>
        <ListGroup leading="none">
          {licenses.map(({ name, license, copyright, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={[license, copyright].filter(Boolean).join(' · ')}
              trailing={<Icon name="open-outline" size={18} tone="onSurfaceSubtle" />}
              onPress={() => openLink(url)}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

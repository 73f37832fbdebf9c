import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Text } from '@/ui';

export function NoRequestsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-1">
      <IconTile icon="chatbubbles-outline" intent="neutral" />
      <Text weight="semibold" className="mt-1 text-center">
        {t('help.list.emptyTitle')}
      </Text>
      <Text variant="label" tone="onSurfaceVariant" className="text-center">
        {t('help.list.emptyMessage')}
      </Text>
    </Card>
  );
}

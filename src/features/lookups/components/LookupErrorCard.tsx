import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError, hasErrorCode } from '@/api';
import { Button, Card, IconTile, Text, useAnnouncement } from '@/ui';

const CAUSE_ICONS = {
  notFound: { icon: 'search', intent: 'info' },
  rateLimited: { icon: 'hourglass-outline', intent: 'warning' },
  unreachable: { icon: 'cloud-offline-outline', intent: 'warning' },
  serverError: { icon: 'alert-circle-outline', intent: 'error' },
} as const;

function getErrorCause(error: Error): keyof typeof CAUSE_ICONS {
  if (hasErrorCode(error, 'not_found')) return 'notFound';
  if (hasErrorCode(error, 'rate_limited')) return 'rateLimited';
  return error instanceof ApiError && error.kind === 'unreachable' ? 'unreachable' : 'serverError';
}

interface LookupErrorCardProps {
  error: Error;
  onRetry: () => void;
}

export function LookupErrorCard({ error, onRetry }: LookupErrorCardProps): ReactNode {
  const { t } = useTranslation();
  const cause = getErrorCause(error);
  const title = t(`lookups.errors.${cause}.title`);
  useAnnouncement(title);
  return (
    <Card className="gap-3">
      <View accessible accessibilityRole="alert" className="flex-row items-center gap-3">
        <IconTile {...CAUSE_ICONS[cause]} />
        <Text variant="subtitle" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="label" tone="onSurfaceVariant">
        {t(`lookups.errors.${cause}.message`)}
      </Text>
      {cause !== 'notFound' && (
        <Button variant="secondary" label={t('network.retry')} onPress={onRetry} />
      )}
    </Card>
  );
}

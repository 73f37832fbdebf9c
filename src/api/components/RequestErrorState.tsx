import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui';
import { ApiError } from '../ApiError';

interface RequestErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The state of a screen whose request failed and that has no cached data. */
export function RequestErrorState({ error, onRetry }: RequestErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = error instanceof ApiError && error.kind === 'unreachable';
  const cause = isUnreachable ? 'unreachable' : 'serverError';
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      intent={isUnreachable ? 'warning' : 'error'}
      title={t(`network.${cause}.title`)}
      message={t(`network.${cause}.message`)}
      action={{ label: t('network.retry'), onPress: onRetry }}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, StackHeader } from '@/ui';

/** Shown for a link that matches no route. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('about.appName')} />
      <EmptyState
        icon="compass-outline"
        title={t('more.notFound.title')}
        message={t('more.notFound.message')}
        action={{ label: t('more.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

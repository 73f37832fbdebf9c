import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui';

export function CalculationNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bookmark-outline"
      title={t('calculator.saved.notFound.title')}
      message={t('calculator.saved.notFound.message')}
      action={{
        label: t('calculator.saved.notFound.action'),
        onPress: () => router.dismissTo('/calculations'),
      }}
    />
  );
}

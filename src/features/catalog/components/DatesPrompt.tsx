import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/ui';
import { useHasProfileDates } from '../useHasProfileDates';

/** Asks for the dates from which cards estimate own funds; renders nothing once they are known. */
export function DatesPrompt(): ReactNode {
  const { t } = useTranslation();
  if (useHasProfileDates()) return null;
  return (
    <ListGroup>
      <ListRow
        icon="wallet-outline"
        title={t('catalog.datesPrompt.title')}
        subtitle={t('catalog.datesPrompt.message')}
        onPress={() => router.navigate('/profile')}
      />
    </ListGroup>
  );
}

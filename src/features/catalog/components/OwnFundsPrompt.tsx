import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isKnownSavingsMissing, ProfileDatesForm } from '@/features/calculator';
import { useProfile } from '@/features/profile';
import { ListGroup, ListRow, Sheet, Text } from '@/ui';
import { useHasProfileDates } from '../useHasProfileDates';

/** Asks for what the profile lacks to estimate own funds; renders nothing once it is complete. */
export function OwnFundsPrompt(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useProfile();
  if (!useHasProfileDates()) return <DatesPrompt />;
  if (!isKnownSavingsMissing(profile)) return null;
  return (
    <PromptRow
      subtitle={t('catalog.ownFundsPrompt.savings')}
      // From a property, `navigate` would push a second copy of the tabs.
      onPress={() =>
        router.canDismiss() ? router.dismissTo('/calculator') : router.navigate('/calculator')
      }
    />
  );
}

function DatesPrompt(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PromptRow
        subtitle={t('catalog.ownFundsPrompt.dates')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('catalog.ownFundsPrompt.sheetTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text tone="onSurfaceVariant">{t('calculator.budget.saveDatesMessage')}</Text>
        <ProfileDatesForm />
      </Sheet>
    </>
  );
}

function PromptRow(rowProps: { subtitle: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow icon="wallet-outline" title={t('catalog.ownFundsPrompt.title')} {...rowProps} />
    </ListGroup>
  );
}

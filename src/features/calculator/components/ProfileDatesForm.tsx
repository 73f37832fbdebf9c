import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserStore } from '@/storage';
import { Button } from '@/ui';
import { moveDatesToProfile, useCalculatorForm } from '../useCalculatorForm';
import { DateFields } from './DateFields';

/** Saves both dates to the profile. It shares the calculator's fields, so they are typed once. */
export function ProfileDatesForm(): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const form = useCalculatorForm();
  const { birthDate, entryDate } = form.input;

  return (
    <>
      <DateFields form={form} />
      <Button
        label={t('calculator.budget.saveDates')}
        disabled={birthDate === null || entryDate === null}
        onPress={() => moveDatesToProfile(store, { birthDate, entryDate })}
        className="mt-1"
      />
    </>
  );
}

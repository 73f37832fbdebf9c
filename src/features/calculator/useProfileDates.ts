import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/profile';
import { useToast } from '@/ui';
import type { Calculation } from './savedCalculations';

interface ProfileDates {
  /** Whether the profile holds the calculation's dates. */
  areSaved: boolean;
  question: string;
  saveDates: () => void;
}

export function useProfileDates({ birthDate, entryDate }: Calculation): ProfileDates {
  const { t } = useTranslation();
  const showToast = useToast();
  const { profile, updateProfile } = useProfile();
  const hasDates = profile.birthDate !== null && profile.entryDate !== null;
  return {
    areSaved: profile.birthDate === birthDate && profile.entryDate === entryDate,
    question: t(
      hasDates ? 'calculator.budget.replaceDatesTitle' : 'calculator.budget.saveDatesTitle',
    ),
    saveDates: () => {
      updateProfile({ birthDate, entryDate });
      showToast(t('calculator.budget.datesSaved'));
    },
  };
}

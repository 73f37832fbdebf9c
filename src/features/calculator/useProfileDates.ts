import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/profile';
import { useUserStore } from '@/storage';
import { useToast } from '@/ui';
import type { Calculation } from './savedCalculations';
import { moveDatesToProfile } from './useCalculatorForm';

interface ProfileDates {
  /** Whether the profile holds the calculation's dates. */
  areSaved: boolean;
  question: string;
  saveDates: () => void;
}

export function useProfileDates({ birthDate, entryDate }: Calculation): ProfileDates {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useUserStore();
  const { profile } = useProfile();
  const hasDates = profile.birthDate !== null && profile.entryDate !== null;
  return {
    areSaved: profile.birthDate === birthDate && profile.entryDate === entryDate,
    question: t(
      hasDates ? 'calculator.budget.replaceDatesTitle' : 'calculator.budget.saveDatesTitle',
    ),
    saveDates: () => {
      moveDatesToProfile(store, { birthDate, entryDate });
      showToast(t('calculator.budget.datesSaved'));
    },
  };
}

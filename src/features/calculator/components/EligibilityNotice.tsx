import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/features/offers';
import { MONTHS_PER_YEAR } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/dateFormat';
import { Notice } from '@/ui';
import { getPendingEligibilityDate, type Participant } from '../participant';

/** Warns that the membership is too short for a loan; renders nothing once it is long enough. */
export function EligibilityNotice({ participant }: { participant: Participant }): ReactNode {
  const { t } = useTranslation();
  const eligibilityDate = getPendingEligibilityDate(participant);
  if (eligibilityDate === null) return null;

  const duration = formatDuration(t, participant.schemeParams.minMembershipYears * MONTHS_PER_YEAR);
  return (
    <Notice
      intent="warning"
      icon="time"
      title={t('calculator.result.eligibility.title', { duration })}
      message={t('calculator.result.eligibility.message', {
        date: formatFullDate(eligibilityDate),
      })}
      className="my-1"
    />
  );
}

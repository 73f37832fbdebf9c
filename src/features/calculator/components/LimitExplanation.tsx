import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/features/offers';
import { formatPercent, formatRubles } from '@/lib/numberFormat';
import { Text } from '@/ui';
import { calculateMinDownPayment } from '../calculateMortgage';
import type { Estimate } from '../estimate';
import { getLimitingFactor } from '../limitingFactor';

/** One sentence on why the loan does not cover the rest of the price. */
export function LimitExplanation({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const { calculation, offer, participant } = estimate;
  const limitingFactor = getLimitingFactor(offer, calculation);
  if (limitingFactor === null) return null;

  return (
    <Text variant="label" tone="onSurfaceVariant">
      {t(`calculator.result.limits.${limitingFactor}`, {
        count: participant.schemeParams.maxAgeYears,
        term: formatDuration(t, calculation.termMonths),
        maxLoan: formatRubles(calculation.maxLoanRub),
        rate: formatPercent(offer.ratePct),
        percent: formatPercent(offer.minDownPct),
        downPayment: formatRubles(calculateMinDownPayment(calculation.priceRub, offer)),
      })}
    </Text>
  );
}

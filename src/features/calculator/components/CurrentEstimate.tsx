import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/api';
import { EmptyState } from '@/ui';
import type { Estimate } from '../estimate';
import { useCalculatorForm } from '../useCalculatorForm';
import { useEstimate } from '../useEstimate';
import { EstimateSkeleton } from './EstimateSkeleton';

/** Renders the calculator's estimate on another screen, or a way back when there is none. */
export function CurrentEstimate({
  children,
}: {
  children: (estimate: Estimate) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { state, queries } = useEstimate(useCalculatorForm().input);

  if (state.status === 'loading') return <EstimateSkeleton />;
  if (state.status !== 'ready') {
    return (
      <EmptyState
        icon="calculator-outline"
        title={t('calculator.status.missing.title')}
        message={t('calculator.status.missing.message')}
        action={{ label: t('calculator.open'), onPress: () => router.dismissTo('/calculator') }}
      />
    );
  }
  return (
    <>
      <OfflineBanner queries={queries} />
      {children(state.estimate)}
    </>
  );
}

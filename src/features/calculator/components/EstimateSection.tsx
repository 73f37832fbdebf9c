import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/ui';
import type { EstimateState } from '../useEstimate';
import { EstimateDetails } from './EstimateDetails';
import { EstimateSkeleton } from './EstimateSkeleton';
import { StatusCard } from './StatusCard';

interface EstimateSectionProps {
  state: EstimateState;
  propertyId: string | undefined;
  onRetry: () => void;
  onEditSavings: () => void;
}

/** What follows the calculator's form in each state. */
export function EstimateSection({
  state,
  propertyId,
  onRetry,
  onEditSavings,
}: EstimateSectionProps): ReactNode {
  const { t } = useTranslation();

  switch (state.status) {
    case 'ready':
      return (
        <EstimateDetails
          estimate={state.estimate}
          propertyId={propertyId}
          onEditSavings={onEditSavings}
        />
      );
    case 'loading':
      return <EstimateSkeleton />;
    case 'incomplete':
    case 'noEligibleOffers':
      return (
        <>
          <StatusCard
            icon="calculator-outline"
            title={t(`calculator.status.${state.status}.title`)}
            message={t(`calculator.status.${state.status}.message`)}
          />
          <ListGroup>
            <ListRow
              icon="card-outline"
              title={t('offers.title')}
              onPress={() => router.navigate('/offers')}
            />
          </ListGroup>
        </>
      );
    case 'overAge':
      return (
        <StatusCard
          icon="hourglass-outline"
          intent="warning"
          title={t('calculator.status.overAge.title')}
          message={t('calculator.status.overAge.message', { count: state.maxAgeYears })}
          action={{
            label: t('calculator.status.overAge.action'),
            onPress: () => router.navigate('/help-requests/new?type=lawyer'),
          }}
        />
      );
    case 'savingsRequired':
      return (
        <StatusCard
          icon="wallet-outline"
          title={t('calculator.status.savingsRequired.title')}
          message={t('calculator.status.savingsRequired.message')}
          action={{ label: t('calculator.status.savingsRequired.action'), onPress: onEditSavings }}
        />
      );
    case 'requestFailed':
      return (
        <StatusCard
          icon="cloud-offline-outline"
          intent="warning"
          title={t('offers.unavailable.title')}
          message={t('calculator.status.requestFailed')}
          action={{ label: t('network.retry'), onPress: onRetry }}
        />
      );
    case 'offersUnavailable':
      return (
        <StatusCard
          icon="card-outline"
          intent="warning"
          title={t('offers.unavailable.title')}
          message={t('offers.unavailable.message')}
          action={{ label: t('network.refresh'), onPress: onRetry }}
        />
      );
  }
}

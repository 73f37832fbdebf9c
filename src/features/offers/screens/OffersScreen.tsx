import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryContent, usePullToRefresh } from '@/api';
import { formatDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { EmptyState, Screen, ScrollBody, StackHeader, Text } from '@/ui';
import { OfferCard } from '../components/OfferCard';
import { OffersSkeleton } from '../components/OffersSkeleton';
import type { BankOffer } from '../offerRules';
import { useValidOffers } from '../queries';

/** Offers that everyone qualifies for come first, each group by rate. */
function compareOffers(left: BankOffer, right: BankOffer): number {
  return (
    Number(right.program === 'standard') - Number(left.program === 'standard') ||
    left.ratePct - right.ratePct
  );
}

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { offers, offersQuery } = useValidOffers();
  const pullToRefresh = usePullToRefresh([offersQuery]);

  return (
    <Screen>
      <StackHeader title={t('offers.title')} fallbackHref="/more" />
      <ScrollBody {...pullToRefresh}>
        <OfflineBanner queries={[offersQuery]} />
        <QueryContent query={{ ...offersQuery, data: offers }} skeleton={<OffersSkeleton />}>
          {(validOffers) =>
            validOffers.length === 0 ? (
              <EmptyState
                icon="card-outline"
                title={t('offers.unavailable.title')}
                message={t('offers.unavailable.message')}
                action={{ label: t('network.refresh'), onPress: pullToRefresh.onRefresh }}
              />
            ) : (
              <>
                <Text variant="label" tone="onSurfaceVariant" className="px-1">
                  {t('offers.updated', { date: formatDate(offersQuery.dataUpdatedAt, today) })}
                </Text>
                {[...validOffers].sort(compareOffers).map((offer) => (
                  <OfferCard key={offer.id} offer={offer} />
                ))}
                <Text variant="caption" tone="onSurfaceSubtle" className="px-1">
                  {t('offers.disclaimer')}
                </Text>
              </>
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

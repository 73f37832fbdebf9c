import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedCalculationCount } from '@/features/calculator';
import { useFavoriteCount } from '@/features/catalog';
import { HotlineCard } from '@/features/hotline';
import { ListGroup, ListRow, Screen, ScrollBody, SectionTitle, TabHeader } from '@/ui';
import { ProfileCard } from '../components/ProfileCard';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const calculationCount = useSavedCalculationCount();
  const favoriteCount = useFavoriteCount();

  return (
    <Screen>
      <TabHeader title={t('ui.tabs.more')} />
      <ScrollBody>
        <ProfileCard />
        <SectionTitle title={t('more.lookups')} />
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title={t('lookups.agreement.title')}
            subtitle={t('lookups.agreement.subtitle')}
            onPress={() => router.navigate('/lookups/agreement')}
          />
          <ListRow
            icon="ribbon-outline"
            title={t('lookups.certificate.title')}
            subtitle={t('lookups.certificate.subtitle')}
            onPress={() => router.navigate('/lookups/certificate')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="bookmark-outline"
            title={t('more.calculations')}
            value={calculationCount || undefined}
            onPress={() => router.navigate('/calculations')}
          />
          <ListRow
            icon="heart-outline"
            title={t('more.favorites')}
            value={favoriteCount || undefined}
            onPress={() => router.navigate('/favorites')}
          />
          <ListRow
            icon="card-outline"
            title={t('more.offers')}
            onPress={() => router.navigate('/offers')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
        <HotlineCard />
      </ScrollBody>
    </Screen>
  );
}

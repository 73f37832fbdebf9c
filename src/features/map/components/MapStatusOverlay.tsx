import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState, Spinner, Text, TextButton } from '@/ui';

interface MapStatusOverlayProps {
  status: 'loading' | 'failed';
  bottomInset: number;
  onRetry: () => void;
  onShowList: () => void;
}

/** Covers the map page until it is ready. */
export function MapStatusOverlay({
  status,
  bottomInset,
  onRetry,
  onShowList,
}: MapStatusOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 bg-background">
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}>
        {status === 'loading' ? (
          <View className="grow items-center justify-center gap-3">
            <Spinner size="large" />
            <Text tone="onSurfaceVariant">{t('map.loading')}</Text>
          </View>
        ) : (
          <EmptyState
            icon="map-outline"
            intent="warning"
            title={t('map.failure.title')}
            message={t('map.failure.message')}
            action={{ label: t('network.retry'), onPress: onRetry }}
          >
            <TextButton label={t('map.failure.showList')} onPress={onShowList} className="-my-3" />
          </EmptyState>
        )}
      </ScrollView>
    </View>
  );
}

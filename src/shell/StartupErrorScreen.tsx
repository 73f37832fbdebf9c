import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/ui';

/** Shown above the router, so it cannot use navigation or safe-area hooks. */
export function StartupErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="lock-closed-outline"
        intent="warning"
        title={t('shell.startupError.title')}
        message={t('shell.startupError.message')}
        action={{ label: t('network.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

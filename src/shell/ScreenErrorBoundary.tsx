import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useReloadPublicContent } from '@/api';
import { EmptyState, Screen, StackHeader } from '@/ui';

/** A navigator's `screenLayout`: a render error replaces one screen and leaves navigation usable. */
export function renderScreenWithErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const reloadPublicContent = useReloadPublicContent();

  async function retryRender(): Promise<void> {
    // Damaged cached content would cause the same error again.
    await reloadPublicContent();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <StackHeader title={t('shell.renderError.header')} />
      <EmptyState
        icon="alert-circle-outline"
        intent="error"
        title={t('shell.renderError.title')}
        message={t('shell.renderError.message')}
        action={{ label: t('network.retry'), onPress: retryRender }}
      />
    </Screen>
  );
}

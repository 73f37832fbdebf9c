import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api';
import { ConfirmedAction, TextButton, useToast } from '@/ui';
import { useRefreshQuery } from '../../queries';
import { closeRequest } from '../../sync/requestCalls';
import { useSyncDependencies } from '../../sync/syncDependencies';

/** Closing is not queued: whether it is allowed depends on the server's state at that moment. */
export function CloseRequestButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const dependencies = useSyncDependencies();
  const showToast = useToast();
  const { refetch } = useRefreshQuery({ enabled: false });

  async function confirmClose(): Promise<void> {
    try {
      await closeRequest(dependencies, requestId);
      showToast(t('help.request.close.done'));
    } catch (error) {
      const isCopyStale =
        hasErrorCode(error, 'invalid_transition') || hasErrorCode(error, 'not_found');
      if (isCopyStale) await refetch();
      showToast(t(isCopyStale ? 'help.request.close.refused' : 'help.request.close.failed'), {
        intent: 'error',
      });
    }
  }

  return (
    <ConfirmedAction
      title={t('help.request.close.title')}
      message={t('help.request.close.message')}
      confirmLabel={t('help.request.close.confirm')}
      onConfirm={confirmClose}
    >
      {(openSheet) => (
        <TextButton
          icon="close-circle-outline"
          tone="onSurfaceVariant"
          label={t('help.request.close.label')}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

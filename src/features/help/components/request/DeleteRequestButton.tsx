import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction, TextButton } from '@/ui';
import { useDeleteRequest } from '../../useDeleteRequest';

interface DeleteRequestButtonProps {
  requestId: string;
  /** Says what the deletion does in the request's current state. */
  message: string;
}

export function DeleteRequestButton({ requestId, message }: DeleteRequestButtonProps): ReactNode {
  const { t } = useTranslation();
  const deleteRequest = useDeleteRequest(requestId, t('help.request.delete.done'));
  return (
    <ConfirmedAction
      title={t('help.request.delete.title')}
      message={message}
      confirmLabel={t('help.request.delete.confirm')}
      onConfirm={deleteRequest}
    >
      {(openSheet) => (
        <TextButton
          icon="trash-outline"
          tone="error"
          label={t('help.request.delete.label')}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSelector } from '@/storage';
import { ConfirmedAction, IconButton } from '@/ui';
import { findById } from '../../store/listRecords';
import { requestDraftsRecord } from '../../store/records';
import { useDeleteRequest } from '../../useDeleteRequest';

/** Shows once the draft is stored. */
export function DeleteDraftButton({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const deleteDraft = useDeleteRequest(draftId, t('help.form.deleteDraft.done'));
  const isStored = useRecordSelector(
    requestDraftsRecord,
    (drafts) => findById(drafts, draftId) !== undefined,
  );
  if (!isStored) return null;

  return (
    <ConfirmedAction
      title={t('help.form.deleteDraft.title')}
      message={t('help.form.deleteDraft.message')}
      confirmLabel={t('help.form.deleteDraft.confirm')}
      onConfirm={deleteDraft}
    >
      {(openSheet) => (
        <IconButton
          icon="trash-outline"
          variant="surface"
          tone="onSurfaceVariant"
          label={t('help.form.deleteDraft.label')}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

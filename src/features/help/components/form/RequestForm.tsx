import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormBody, Notice, Screen, StackHeader } from '@/ui';
import { useUnsentReplies } from '../../queries';
import { HELP_HREF } from '../../routes';
import type { RequestDraft } from '../../store/records';
import { ConsentSection } from './ConsentSection';
import { DeleteDraftButton } from './DeleteDraftButton';
import { PropertyField } from './PropertyField';
import { RequestTextFields } from './RequestTextFields';
import { RequestTypeField } from './RequestTypeField';
import { SubmitBar } from './SubmitBar';
import { useRequestForm } from './useRequestForm';

const VISIBLE_FIELD_NAMES = ['name', 'phone', 'text', 'propertyId'];

export function RequestForm({ initialDraft }: { initialDraft: RequestDraft }): ReactNode {
  const { t } = useTranslation();
  const { form, needsConsent, submitForm } = useRequestForm(initialDraft);
  const { id, refusal } = initialDraft;
  const hasFieldErrors = VISIBLE_FIELD_NAMES.some((name) => refusal?.fieldErrors[name]);
  const fileCount = useUnsentReplies(id).flatMap((reply) => reply.attachments).length;

  return (
    <FormProvider {...form}>
      <Screen>
        <StackHeader
          title={t('help.form.title')}
          fallbackHref={HELP_HREF}
          trailing={<DeleteDraftButton draftId={id} />}
        />
        <FormBody>
          {refusal && (
            <Notice
              intent="error"
              title={t('help.form.refused.title')}
              message={t(hasFieldErrors ? 'help.form.refused.fields' : 'help.form.refused.other')}
            />
          )}
          <RequestTypeField />
          <RequestTextFields refusal={refusal} />
          {fileCount > 0 && (
            <Notice icon="attach" message={t('help.attachments.followUp', { count: fileCount })} />
          )}
          <PropertyField
            refusedPropertyId={refusal?.fieldErrors.propertyId ? initialDraft.propertyId : null}
          />
          <ConsentSection needsConsent={needsConsent} />
        </FormBody>
        <SubmitBar onSubmit={submitForm} />
      </Screen>
    </FormProvider>
  );
}

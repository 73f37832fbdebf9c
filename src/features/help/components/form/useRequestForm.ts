import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/profile';
import { formatPhone } from '@/lib/phone';
import { playSuccessHaptic } from '@/native/haptics';
import { useUserStore } from '@/storage';
import { useToast } from '@/ui';
import { requestFormSchema, type RequestFormValues } from '../../requestFormSchema';
import { getRequestHref } from '../../routes';
import { findItem } from '../../store/listRecords';
import { consentedAtRecord, requestDraftsRecord, type RequestDraft } from '../../store/records';
import { isSubmitted, saveDraft, submitDraft } from '../../store/requestDrafts';
import { useSendQueue } from '../../sync/HelpSyncProvider';

/** Only typing starts a draft, so selecting a type and leaving adds nothing to the list. */
const TEXT_FIELD_NAMES = ['name', 'phone', 'text'];

interface RequestFormState {
  form: UseFormReturn<RequestFormValues>;
  needsConsent: boolean;
  submitForm: () => Promise<void>;
}

/** Returns the form for `initialDraft`. Every change is stored, so leaving loses nothing. */
export function useRequestForm(initialDraft: RequestDraft): RequestFormState {
  const { t } = useTranslation();
  const store = useUserStore();
  const queue = useSendQueue();
  const showToast = useToast();
  const { profile, updateProfile } = useProfile();
  const [needsConsent] = useState(() => store.readRecord(consentedAtRecord) === null);
  const { id, type, name, phone, text, propertyId } = initialDraft;

  const form = useForm<RequestFormValues>({
    resolver: zodResolver(requestFormSchema),
    mode: 'all',
    defaultValues: {
      type,
      name,
      phone: formatPhone(phone),
      text,
      propertyId,
      hasConsent: !needsConsent,
    },
  });

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ name: fieldName = '', values }) => {
        const isStored = findItem(store, requestDraftsRecord, id) !== undefined;
        if (isStored || TEXT_FIELD_NAMES.includes(fieldName)) saveDraft(store, id, values);
      },
    });
  }, [form, store, id]);

  useEffect(() => {
    return function announceSavedDraft() {
      const draft = findItem(store, requestDraftsRecord, initialDraft.id);
      const isEdited = draft !== undefined && draft !== initialDraft && draft.refusal === null;
      if (isEdited && !draft.isQueued) showToast(t('help.form.draftSaved'), { intent: 'info' });
    };
  }, [store, initialDraft, showToast, t]);

  const submitForm = form.handleSubmit((values) => {
    if (isSubmitted(store, id)) return;
    submitDraft(store, id, values);
    updateProfile({ name: profile.name || values.name, phone: profile.phone || values.phone });
    queue.flush();
    playSuccessHaptic();
    router.replace(getRequestHref(id));
  });

  return { form, needsConsent, submitForm };
}
